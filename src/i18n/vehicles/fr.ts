import type { Translation } from '../Translation';
import type { en } from './en';

export const fr: Translation<typeof en> = {
  title: 'Véhicules',
  add: 'Ajouter un véhicule',
  edit: 'Modifier le véhicule',
  save: 'Enregistrer le véhicule',
  saved: 'Véhicule enregistré',
  emptyTitle: 'Ajoutez votre premier véhicule',
  emptyMessage:
    'Gardez ensemble réparations, carburant et papiers, et soyez prévenu avant chaque échéance.',
  photo: 'Photo',
  photoHint: 'Facultative. Vous seul la voyez.',
  make: 'Marque',
  model: 'Modèle',
  year: 'Année',
  plate: 'Plaque',
  vin: 'VIN ou numéro de châssis',
  odometer: 'Kilométrage',
  fuelType: 'Carburant',
  bookService: 'Rendez-vous',
  history: 'Historique',
  activeJobs: 'En cours',
  noActiveJobs: 'Aucune réparation en cours',
  noActiveJobsMessage: 'Trouvez un garage et demandez un devis.',
  noHistoryTitle: 'Aucune réparation',
  noHistoryMessage: 'Interventions, devis et factures sont gardés ici.',
  types: {
    car: 'Voiture',
    motorcycle: 'Moto',
    van: 'Minibus',
    truck: 'Camion',
  },
  fuelTypes: {
    petrol: 'Essence',
    diesel: 'Diesel',
    hybrid: 'Hybride',
    electric: 'Électrique',
  },
  changes: {
    vehicles: 'Véhicule',
  },
  errors: {},
};
