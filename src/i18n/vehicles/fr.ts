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
    deleteVehicle: 'Supprimer le véhicule',
  },
  errors: {
    vehicle_has_open_job:
      'Ce véhicule a une réparation en cours chez {{businessName}}. Vous pourrez le supprimer une fois celle-ci terminée ou annulée.',
  },
  tabs: {
    history: 'Historique',
    fuel: 'Pleins',
    documents: 'Papiers',
    health: 'État',
  },
  date: 'Date',
  cost: 'Coût',
  search: 'Marque, modèle ou plaque',
  searchCatalogue: 'Chercher un modèle',
  moreModels: 'Encore {{hiddenCount}}. Saisissez le modèle pour affiner.',
  notInCatalogue: 'Absent de notre liste. Saisissez la marque et le modèle ci-dessous.',
  yearTooLate: '{{year}} au plus tard.',
  claim: 'J’ai un code de mon garage',
  initialOdometer: 'Premier relevé',
  initialOdometerHint:
    'Le premier relevé date du {{date, date}}. Le relevé actuel, {{odometerKm, number}} km, suit vos pleins et entretiens ; vous pouvez aussi le mettre à jour dans État.',
  lastReading: 'Dernier relevé : {{odometerKm, number}} km',
  odometerConflicts: {
    too_low: 'Doit dépasser {{odometerKm, number}} km ({{source}}).',
    too_high: 'Doit être inférieur à {{odometerKm, number}} km ({{source}}).',
    duplicate: '{{odometerKm, number}} km existe déjà ({{source}}).',
  },
  readingSources: {
    fuel: 'votre saisie du {{date, date}}',
    initial: 'le premier relevé du véhicule, le {{date, date}}',
    manual: 'votre relevé du {{date, date}}',
    service: 'votre entretien du {{date, date}}',
    garage: 'le relevé du garage, le {{date, date}}',
  },
  entryDeleted: 'Saisie supprimée',
  deleteTitle: 'Supprimer {{name}} ?',
  deleteMessage:
    'Sa photo, ses alertes et ses rappels seront supprimés définitivement, ainsi que :\n\nPleins : {{fuelCount, number}}\nDocuments : {{documentCount, number}}\nEntretiens saisis : {{serviceCount, number}}\n\nLes réparations et factures restent dans l’historique de l’accueil.',
  deleted: 'Véhicule supprimé',
};
