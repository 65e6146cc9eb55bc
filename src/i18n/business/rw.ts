import type { Translation } from '../Translation';
import type { en } from './en';

export const rw: Translation<typeof en> = {
  setup: {
    garage: 'Andikisha igaraje ryawe',
    retailer: 'Andikisha iduka ryawe',
  },
  setupMessage: {
    garage: "Shyiraho izina n'aho riri, abakiriya bakubone bagusabe serivisi.",
    retailer: "Shyiraho izina n'aho riri, amagaraje akubone atumize piyese.",
  },
  create: {
    garage: 'Fungura igaraje',
    retailer: 'Fungura iduka',
  },
  getStarted: 'Tangira',
  noGarageTitle: 'Nturajya mu igaraje',
  noGarageMessage: 'Akazi kazagaragara hano igaraje nirimara kukwandika.',
  name: "Izina ry'ubucuruzi",
  location: 'Aho mukorera',
  landmark: 'Ikiranga aho muri',
  landmarkPlaceholder: "Gatsata, imbere y'isoko",
  mapPin: 'Aho biri ku ikarita',
  mapHint: 'Cyangwa ukande ku ikarita uhashyire ikimenyetso.',
  useCurrentPosition: 'Koresha aho ndi ubu',
  positionSet: 'Aho biri habitswe',
  positionRequired: 'Erekana aho uri kugira ngo abantu bakubone.',
  servicesTitle: 'Serivisi',
  services: {
    servicing: 'Kumena amavuta',
    engine: 'Moteri',
    brakes: 'Feri',
    tyres: 'Amapine',
    suspension: 'Amaresoro',
    electrical: 'Amashanyarazi',
    diagnostics: 'Isuzuma',
    bodywork: 'Karisori',
    air_conditioning: 'Kirimatizeri',
    motorcycles: 'Moto',
  },
  errors: {},
  changes: {},
};
