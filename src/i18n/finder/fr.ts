import type { Translation } from '../Translation';
import type { en } from './en';

export const fr: Translation<typeof en> = {
  searchPlaceholder: 'Nom du garage ou quartier',
  signInMessage:
    'Un compte permet de trouver un garage et de demander une intervention. Vos véhicules vous suivent.',
  problem: 'Quel est le problème ?',
  problemPlaceholder: 'Les freins grincent à l’arrêt',
  preferredDate: 'Date souhaitée',
  asSoonAsPossible: 'Dès que possible',
  quoteFirst: 'Vous recevez d’abord un devis. Rien ne commence sans votre accord.',
  sendRequest: 'Envoyer la demande',
  errors: {
    garage_unavailable: 'Ce garage ne prend plus de demandes.',
  },
  changes: {
    requestService: 'Demander un service',
  },
};
