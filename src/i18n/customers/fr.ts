import type { Translation } from '../Translation';
import type { en } from './en';

export const fr: Translation<typeof en> = {
  errors: {},
  changes: {
    updateCustomerVehicle: 'Modifier le client',
  },
  title: 'Clients',
  listHint: 'Véhicules et historique',
  customer: 'Client',
  vehicle: 'Véhicule',
  name: 'Nom du client',
  noPhone: 'Pas de numéro',
  lookupHint: 'Une plaque, un numéro ou un nom retrouve un client connu.',
  returning: 'Déjà venu',
  otherVehicle: 'Autre véhicule',
  newOwner: 'Autre propriétaire',
  emptyTitle: 'Pas encore de clients',
  searchPlaceholder: 'Plaque, nom ou téléphone',
  record: 'Fiche client',
  recordHint: 'Coordonnées et historique',
  saved: 'Client enregistré',
  editHint:
    'Pour corriger seulement. Si le véhicule a été vendu, créez une intervention et choisissez « Autre propriétaire ».',
  usesApp: 'Utilise l’application',
  usesAppHint: 'Suit les travaux et accepte les devis sur son téléphone.',
  invite: 'Inviter dans l’application',
  inviteHint: 'Un code ajoute ce véhicule et ses interventions à son compte.',
  inviteInstructions:
    'Ne donnez le code qu’à ce client. Il ouvre ses interventions, devis, factures et paiements pour ce véhicule.',
  inviteMessage:
    'Suivez vos réparations chez {{businessName}} dans l’application Dukanike. Ouvrez Véhicules et saisissez ce code : {{code}}',
  claimTitle: 'Code du garage',
  claimInstructions:
    'Saisissez le code de votre garage. Votre véhicule et ses réparations seront ajoutés à votre compte.',
  claimSignIn: 'Vos réparations sont ajoutées à votre compte : connectez-vous d’abord.',
  claimDetailsHint: 'Le code est bon. Ajoutez les deux informations que le garage ne conserve pas.',
  addToAccount: 'Ajouter à mes véhicules',
  claimed: '{{plate}} et ses réparations ont été ajoutés',
};
