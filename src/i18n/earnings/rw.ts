import type { Translation } from '../Translation';
import type { en } from './en';

export const rw: Translation<typeof en> = {
  errors: {
    settlement_already_paid: 'Ubu bwishyu bwamaze kwemezwa.',
  },
  changes: {
    requestSettlement: 'Saba kwishyurwa',
    paySettlement: 'Emeza ko wishyuye',
  },
  earnedToday: 'Ayinjiye uyu munsi',
  trips: 'Ingendo',
  tripCount_one: 'Urugendo {{count}}',
  tripCount_other: 'Ingendo {{count}}',
  emptyMessage: 'Jya ku murongo uri Ahabanza ubone akazi.',
  unsettled: 'Atarishyurwa',
  settlementRequested: 'Kwishyurwa byasabwe',
  settlement: 'Kwishyura ingendo',
  settlements: "Ubwishyu bw'ingendo",
  driversToPay: 'Abashoferi bo kwishyura',
  seeAll: 'Reba byose',
  statuses: {
    requested: 'Byasabwe',
    paid: 'Byishyuwe',
  },
  reference: "Nomero y'ubwishyu",
  settlementPaid: 'Byanditswe ko byishyuwe',
  smsMismatch: 'SMS ivuga {{smsAmount, money}}, ariko hasabwe {{amount, money}}.',
  noSettlementsTitle: 'Nta bwishyu burahari',
  noSettlementsMessage: 'Iyo umushoferi asabye kwishyurwa ingendo, bigaragara hano.',
  awaitingPayment: 'Ategereje kwishyurwa',
  paidSoFar: 'Amaze kwishyurwa',
  payee: 'Kwishyura kuri {{phone}}',
  fromShop: 'Kuva kuri {{name}}',
  emptyTitle: 'Nta kazi wakoze muri iki gihe',
  seeOffers: 'Reba akazi gahari',
};
