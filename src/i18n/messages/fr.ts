import type { Translation } from '../Translation';
import type { en } from './en';

export const fr: Translation<typeof en> = {
  errors: {
    message_too_long: 'Un message compte au plus {{maximum}} caractères. Envoyez-le en deux fois.',
    thread_membership_required: 'Vous ne faites plus partie de cette discussion.',
  },
  changes: {
    openThread: 'Démarrer la discussion',
    messages: 'Message',
    readReceipts: 'Accusé de lecture',
  },
  untitled: 'Discussion',
  openThread: 'Ouvrir la discussion',
  message: 'Message',
  send: 'Envoyer',
  ownPrefix: 'Vous :',
  order: 'Commande',
  viewJob: 'Voir l’intervention',
  viewOrder: 'Voir la commande',
  viewPhoto: 'Voir la photo',
  photoLoading: 'Chargement de la photo…',
  photoOffline: 'La photo se chargera une fois en ligne',
  emptyTitle: 'Aucun message',
  emptyMessage:
    'Écrivez depuis une intervention, une commande ou la page d’un garage ou d’un magasin.',
  signInMessage: 'Connectez-vous pour écrire en privé aux garages et aux magasins.',
  encryptionNote: 'Seuls ses membres peuvent lire cette discussion',
  keyChanged: '{{name}} a changé de téléphone : votre code de sécurité a changé.',
  keyMissing: 'Certains messages ont été chiffrés pour un autre téléphone et sont illisibles ici.',
  joinedLater: 'Les messages envoyés avant votre arrivée sont illisibles ici.',
  takeoverTitle: 'Les messages vont sur votre autre téléphone',
  takeoverMessage: 'Un seul téléphone à la fois peut lire les nouveaux messages.',
  takeBack: 'Utiliser ce téléphone',
  safetyCode: 'Code de sécurité',
  safetyCodeHint:
    'Comparez le code en personne ou par appel. S’il est identique sur les deux téléphones, personne ne s’est interposé.',
  safetyCodePending: 'Le code apparaît après l’envoi du premier message.',
  noKey: 'Cette personne doit ouvrir l’application avant de pouvoir lire vos envois.',
  previews: {
    photo: 'Photo',
    keyMissing: 'Illisible sur ce téléphone',
    corrupt: 'Ce message est illisible',
  },
  statuses: {
    waiting: 'En attente',
    sent: 'Envoyé',
    delivered: 'Reçu',
    read: 'Lu',
    failed: 'Non envoyé',
  },
  details: 'Détails de la discussion',
  emptyActions: {
    Find: 'Trouver un garage',
    Jobs: 'Voir les travaux',
    Home: 'Voir les offres',
    Orders: 'Voir les commandes',
  },
};
