import type { Translation } from '../Translation';
import type { en } from './en';

export const fr: Translation<typeof en> = {
  errors: {},
  changes: {
    healthAlerts: 'Alerte',
  },
  remindersTitle: 'Rappels',
  reminders: {
    service_soon: 'Entretien à prévoir',
    service_due: 'Entretien à faire',
  },
  statuses: {
    valid: 'À jour',
    due_soon: 'Bientôt',
    overdue: 'En retard',
  },
  kinds: {
    fault_code: 'Code défaut',
    problem: 'Problème signalé',
  },
  nextService: 'Entretien',
  inDistance: 'dans {{distanceKm, number}} km',
  serviceDueIn: 'Entretien dans {{distanceKm, number}} km',
  serviceDueOn: 'Entretien le {{date, date}}',
  dueAt: 'À {{odometerKm, number}} km ou le {{date, date}}, à la première échéance.',
  lastService: 'Dernier entretien : {{date, date}}',
  noServiceYet: 'Calculé depuis le {{date, date}}, date d’ajout du véhicule.',
  interval: 'Intervalle d’entretien',
  intervalValue_one: 'Tous les {{distanceKm, number}} km ou {{count}} mois',
  intervalValue_other: 'Tous les {{distanceKm, number}} km ou {{count}} mois',
  intervalValue_many: 'Tous les {{distanceKm, number}} km ou {{count}} mois',
  intervalHint: 'L’entretien est dû après cette distance ou cette durée, à la première échéance.',
  intervalSaved: 'Intervalle enregistré',
  distance: 'Distance',
  months: 'Mois',
  updateOdometer: 'Mettre à jour le compteur',
  odometerSaved: 'Compteur mis à jour',
  recordServiceHint: 'Pour les travaux faits hors Dukanike',
  reportProblem: 'Signaler un problème',
  problemHint: 'Il reste dans État, d’où vous pouvez l’envoyer à un garage.',
  problemSaved: 'Problème enregistré',
  resolve: 'Réglé',
  resolveTitle: 'Est-ce réglé ?',
  resolveMessage: 'L’alerte disparaît d’État et de l’accueil.',
  confirmResolve: 'Retirer l’alerte',
  viewJob: 'Voir la réparation',
  emptyTitle: 'Rien à signaler',
  emptyMessage: 'Aucun entretien, document ou défaut en attente.',
  notificationsDenied:
    'Les notifications sont désactivées : les rappels ne s’affichent que dans l’application.',
  intervalUsed: 'Part de l’intervalle écoulée',
};
