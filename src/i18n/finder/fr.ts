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
  garages: 'Garages',
  parts: 'Pièces',
  chooseGarage: 'Garages',
  chooseTown: 'Choisir une ville',
  searchTowns: 'Ville ou district',
  nearYou: 'Près de vous',
  nearTown: 'Près de {{name}}',
  search: 'Chercher un garage',
  closeSearch: 'Fermer la recherche',
  marker: 'Repère : {{name}}',
  locationDenied: 'La localisation est désactivée. Choisissez une ville.',
  locationUnavailable: 'Position introuvable. Réessayez ou choisissez une ville.',
  allServices: 'Tous services',
  openNow: 'Ouvert',
  closed: 'Fermé',
  comesToYou: 'Se déplace',
  openingHours: 'Horaires',
  storedResults: 'Voici vos derniers résultats. Ils seront actualisés à la reconnexion.',
  emptyTitle: 'Aucun garage trouvé',
  emptyMessage: 'Essayez une zone plus large, d’autres filtres ou une autre ville.',
  clearFilters: 'Effacer les filtres',
  widenSearch: 'Chercher à {{radiusKm}} km',
};
