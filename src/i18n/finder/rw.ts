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
};
