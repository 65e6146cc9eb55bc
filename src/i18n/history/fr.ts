import type { Translation } from '../Translation';
import type { en } from './en';

export const fr: Translation<typeof en> = {
  errors: {},
  changes: {
    serviceRecords: 'Entretien',
  },
  totalCost: 'Coût total',
  share: 'Partager le PDF',
  search: 'Travaux, pièce ou garage',
  reportTitle: 'Historique du véhicule',
  reportFooter:
    'Créé avec Dukanike. Aucun garage n’a confirmé les travaux saisis par le propriétaire.',
  work: 'Travaux effectués',
  workPlaceholder: 'Vidange et filtre',
  provider: 'Effectué par',
  openJob: 'Pas encore terminé',
  inspection: 'Inspection',
  inspectionResult:
    'Bon : {{okCount}} · À surveiller : {{attentionCount}} · Défaut : {{failCount}}',
  warrantyActive: 'Garantie jusqu’au {{date}}',
  warrantyEnded: 'Garantie terminée le {{date}}',
  enteredByOwner: 'Saisi par le propriétaire',
  addService: 'Noter un entretien',
  editService: 'Modifier l’entretien',
  serviceSaved: 'Entretien enregistré',
  countsAsService: 'Compte comme entretien',
  countsAsServiceHint: 'Le prochain entretien se calcule à partir de celui-ci.',
  deleteMessage:
    'Supprimer cet entretien ? Le coût total et le prochain entretien seront recalculés.',
  emptyTitle: 'Pas encore d’historique',
  emptyMessage:
    'Les travaux de chaque garage s’affichent ici. Vous pouvez aussi noter ceux faits ailleurs.',
};
