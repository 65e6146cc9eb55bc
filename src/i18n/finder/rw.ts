import type { Translation } from '../Translation';
import type { en } from './en';

export const rw: Translation<typeof en> = {
  searchPlaceholder: "Izina ry'igaraje cyangwa agace",
  signInMessage:
    'Konti igufasha kubona amagaraje no gusaba serivisi. Ibinyabiziga byawe urabigumana.',
  problem: 'Ikibazo ni ikihe?',
  problemPlaceholder: 'Feri zirasakuza iyo mpagaze',
  preferredDate: 'Itariki wifuza',
  asSoonAsPossible: 'Vuba bishoboka',
  quoteFirst: 'Ubanza guhabwa proforma. Nta kazi gatangira utarayemera.',
  sendRequest: 'Ohereza ubusabe',
  errors: {
    garage_unavailable: 'Iri garaje ntirikicyakira ubusabe.',
  },
  changes: {
    requestService: 'Saba serivisi',
  },
  garages: 'Amagaraje',
  parts: 'Piyese',
  chooseGarage: 'Amagaraje',
  chooseTown: 'Hitamo umujyi',
  searchTowns: 'Umujyi cyangwa akarere',
  nearYou: 'Hafi yawe',
  nearTown: 'Hafi ya {{name}}',
  search: 'Shakisha igaraje',
  closeSearch: 'Funga ishakisha',
  marker: 'Ku ikarita: {{name}}',
  locationDenied: 'Kumenya aho uri birafunze. Hitamo umujyi.',
  locationUnavailable: 'Ntitwabonye aho uri. Ongera ugerageze, cyangwa uhitemo umujyi.',
  allServices: 'Serivisi zose',
  openNow: 'Harafunguye',
  closed: 'Harafunze',
  comesToYou: 'Aragusanga',
  openingHours: "Amasaha y'akazi",
  storedResults: 'Ibi ni ibyo uheruka kubona. Bizavugururwa umurandasi nugaruka.',
  emptyTitle: 'Nta garaje ribonetse',
  emptyMessage: 'Gerageza intera nini, andi mahitamo cyangwa undi mujyi.',
  clearFilters: 'Kuraho amahitamo',
  widenSearch: 'Shakisha muri km {{radiusKm}}',
};
