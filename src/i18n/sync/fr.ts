import type { Translation } from '../Translation';
import type { en } from './en';

export const fr: Translation<typeof en> = {
  title: 'Synchronisation',
  offlineNotice: 'Hors ligne. Tout est gardé sur ce téléphone.',
  downloadProgress: 'Téléchargement de vos données : {{downloadedCount, number}}',
  savedOnPhone: 'Enregistré sur ce téléphone',
  upToDate: 'Tout est synchronisé',
  checking: 'Recherche de nouveautés',
  notConnected: 'Non connecté',
  pendingCount_one: '{{count}} modification à envoyer',
  pendingCount_other: '{{count}} modifications à envoyer',
  pendingCount_many: '{{count}} modifications à envoyer',
  rejectedCount_one: '{{count}} modification refusée',
  rejectedCount_other: '{{count}} modifications refusées',
  rejectedCount_many: '{{count}} modifications refusées',
  lastSynced: 'Dernière synchro : {{time}}',
  neverSynced: 'Pas encore synchronisé',
  explanation:
    'Vous pouvez travailler sans réseau. Les modifications attendent ici et partent toutes seules.',
  needsAttention: 'À vérifier',
  waitingForNetwork: 'En attente de réseau',
  review: 'Voir',
  retryNow: 'Réessayer maintenant',
  syncNow: 'Synchroniser',
  openJob: 'Ouvrir',
  applyAgain: 'Réappliquer',
  held: 'En attente de la modification à vérifier.',
  exhausted: 'En pause après {{attemptCount}} tentatives.',
  file: 'Photo ou document',
  uploadProgress: '{{percentage}} % envoyés',
  discardTitle: 'Abandonner cette modification ?',
  discardMessage: 'Elle sera retirée de ce téléphone, avec celles qui en dépendent.',
  corruptTitle: 'Modifications illisibles : {{corruptCount}}',
  corruptMessage:
    'Elles ont été endommagées sur ce téléphone. Vérifiez votre travail récent et ressaisissez ce qui manque.',
  operations: {
    create: '{{subject}} : ajout',
    update: '{{subject}} : modification',
    delete: '{{subject}} : suppression',
  },
};
