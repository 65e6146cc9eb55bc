import type { Translation } from '../Translation';
import type { en } from './en';

export const fr: Translation<typeof en> = {
  setup: {
    garage: 'Créez votre garage',
    retailer: 'Créez votre magasin',
  },
  setupMessage: {
    garage: 'Indiquez son nom et sa position pour que les clients vous trouvent.',
    retailer: 'Indiquez son nom et sa position pour que les garages vous trouvent.',
  },
  create: {
    garage: 'Créer le garage',
    retailer: 'Créer le magasin',
  },
  getStarted: 'Commencer',
  noGarageTitle: 'Vous n’avez pas encore de garage',
  noGarageMessage: 'Les travaux apparaîtront quand un garage vous aura ajouté.',
  name: 'Nom de l’entreprise',
  location: 'Où vous trouver',
  landmark: 'Point de repère',
  landmarkPlaceholder: 'Gatsata, en face du marché',
  mapPin: 'Position sur la carte',
  mapHint: 'Ou touchez la carte pour placer le repère.',
  useCurrentPosition: 'Utiliser ma position',
  positionSet: 'Position enregistrée',
  positionRequired: 'Indiquez votre position pour qu’on vous trouve.',
  servicesTitle: 'Services',
  services: {
    servicing: 'Entretien',
    engine: 'Moteur',
    brakes: 'Freins',
    tyres: 'Pneus',
    suspension: 'Suspension',
    electrical: 'Électricité',
    diagnostics: 'Diagnostic',
    bodywork: 'Carrosserie',
    air_conditioning: 'Climatisation',
    motorcycles: 'Motos',
  },
  errors: {},
  changes: {},
};
