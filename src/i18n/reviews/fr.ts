import type { Translation } from '../Translation';
import type { en } from './en';

export const fr: Translation<typeof en> = {
  errors: {
    review_own_garage: 'Vous ne pouvez pas noter un garage qui vous appartient ou vous emploie.',
    review_job_incomplete: 'Vous pourrez laisser un avis une fois la réparation terminée.',
    review_exists: 'Vous avez déjà noté cette réparation.',
  },
  changes: {
    reviewJob: 'Noter le garage',
  },
  title: 'Avis',
  new: 'Nouveau',
  prompt: 'Votre avis sur {{name}} ?',
  stars_one: '{{count}} étoile',
  stars_other: '{{count}} étoiles',
  stars_many: '{{count}} étoiles',
  comment: 'Commentaire',
  commentHint: 'Votre avis est public, sans votre nom. Il ne pourra plus être modifié.',
  send: 'Envoyer l’avis',
  sent: 'Merci pour votre avis',
  yourReview: 'Votre avis',
  verifiedCustomer: 'Client vérifié',
  showMore: 'Voir plus d’avis',
  emptyTitle: 'Pas encore d’avis',
  emptyMessage: 'Les clients peuvent en laisser un après une réparation terminée.',
};
