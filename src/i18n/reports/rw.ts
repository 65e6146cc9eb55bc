import type { Translation } from '../Translation';
import type { en } from './en';

export const rw: Translation<typeof en> = {
  errors: {},
  changes: {},
  title: 'Raporo',
  moneyReceived: 'Ayakiriwe',
  paymentCount_one: 'Ubwishyu: {{count}}',
  paymentCount_other: 'Ubwishyu: {{count}}',
  dayCount_one: 'Umunsi {{count}}',
  dayCount_other: 'Iminsi {{count}}',
  units: {
    day: 'Umunsi',
    week: 'Icyumweru',
    month: 'Ukwezi',
  },
  kinds: {
    labour: 'Imirimo',
    part: 'Piyese',
    unallocated: 'Bitarahabwa igiciro',
  },
  byMethod: 'Uburyo bwo kwishyura',
  byKind: 'Imirimo na piyese',
  allocationHint:
    "Amafaranga arimo TVA. Buri bwishyu bugabanywa hakurikijwe imirimo na piyese by'akazi.",
  percentage: '{{value}}%',
  thousands: '{{value}}k',
  millions: '{{value}}M',
  chartLabel:
    'Hakiriwe {{amount, money}} mu gihe cyatoranyijwe. Igihe kiruta ibindi gifite {{maximum, money}}.',
  noRevenue: 'Nta bwishyu bwemejwe muri iki gihe.',
  exportCsv: 'Ohereza CSV',
  date: 'Itariki',
  debtors: 'Amadeni',
  owedSince: 'Ideni kuva',
  daysOwed: 'Iminsi',
  notInvoiced: 'Nta fagitire',
  olderThan: "Hejuru y'iminsi {{days}}",
  noDebtsTitle: 'Nta deni rihari',
  noDebtsMessage: 'Fagitire zitishyuwe zigaragara hano, uhereye ku za kera.',
  linkHint: 'Ayinjiye na fagitire zitishyuwe',
};
