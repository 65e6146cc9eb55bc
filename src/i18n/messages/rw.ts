import type { Translation } from '../Translation';
import type { en } from './en';

export const rw: Translation<typeof en> = {
  errors: {
    message_too_long: 'Ubutumwa ntiburenza inyuguti {{maximum}}. Bwohereze mu bice bibiri.',
    thread_membership_required: 'Ntukiri muri iki kiganiro.',
  },
  changes: {
    openThread: 'Gutangira ikiganiro',
    messages: 'Ubutumwa',
    readReceipts: 'Icyemezo cyo gusoma',
  },
  untitled: 'Ikiganiro',
  openThread: 'Fungura ikiganiro',
  message: 'Andika ubutumwa',
  send: 'Ohereza',
  ownPrefix: 'Wowe:',
  order: 'Komande',
  viewJob: 'Reba akazi',
  viewOrder: 'Reba komande',
  viewPhoto: 'Reba ifoto',
  photoLoading: 'Ifoto iri kuza…',
  photoOffline: 'Ifoto izaza ufite interineti',
  emptyTitle: 'Nta butumwa burahari',
  emptyMessage:
    'Tangira ikiganiro uhereye ku kazi, kuri komande, cyangwa ku ipaji y’igaraje cyangwa iduka.',
  signInMessage: 'Injira kugira ngo uganire n’amagaraje n’amaduka mu ibanga.',
  encryptionNote: 'Abari muri iki kiganiro ni bo bonyine bagisoma',
  keyChanged: '{{name}} yahinduye telefoni, bityo kode y’umutekano yahindutse.',
  keyMissing: 'Hari ubutumwa bwagenewe indi telefoni, ntibushobora gusomerwa hano.',
  joinedLater: 'Ubutumwa bwoherejwe utarinjira ntibushobora gusomerwa hano.',
  takeoverTitle: 'Ubutumwa bujya kuri telefoni yawe yindi',
  takeoverMessage: 'Telefoni imwe gusa ni yo isoma ubutumwa bushya.',
  takeBack: 'Koresha iyi telefoni',
  safetyCode: 'Kode y’umutekano',
  safetyCodeHint:
    'Mugereranye kode muri kumwe cyangwa muhamagarana. Niba isa kuri telefoni zombi, nta wundi ubisoma.',
  safetyCodePending: 'Kode igaragara ubutumwa bwa mbere bumaze koherezwa.',
  noKey: 'Uyu muntu agomba kubanza gufungura porogaramu kugira ngo asome ibyo wohereza.',
  previews: {
    photo: 'Ifoto',
    keyMissing: 'Ntibusomeka kuri iyi telefoni',
    corrupt: 'Ubu butumwa ntibusomeka',
  },
  statuses: {
    waiting: 'Burategereje',
    sent: 'Bwoherejwe',
    delivered: 'Bwageze',
    read: 'Bwasomwe',
    failed: 'Ntibwoherejwe',
  },
  details: 'Ibijyanye n’ikiganiro',
  emptyActions: {
    Find: 'Shaka igaraje cyangwa iduka',
    Jobs: 'Reba akazi',
    Home: 'Reba akazi gahari',
    Orders: 'Reba komande',
  },
};
