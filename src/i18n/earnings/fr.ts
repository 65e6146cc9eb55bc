import type { Translation } from '../Translation';
import type { en } from './en';

export const fr: Translation<typeof en> = {
  errors: {
    settlement_already_paid: 'Ce règlement est déjà marqué comme payé.',
  },
  changes: {
    requestSettlement: 'Demander le règlement',
    paySettlement: 'Marquer comme payé',
  },
  earnedToday: 'Gagné aujourd’hui',
  trips: 'Courses',
  tripCount_one: '{{count}} course',
  tripCount_other: '{{count}} courses',
  tripCount_many: '{{count}} courses',
  emptyMessage: 'Passez en ligne depuis l’accueil pour recevoir des offres.',
  unsettled: 'Pas encore réglé',
  settlementRequested: 'Règlement demandé',
  settlement: 'Règlement',
  settlements: 'Règlements',
  driversToPay: 'Livreurs à payer',
  seeAll: 'Tout voir',
  statuses: {
    requested: 'Demandé',
    paid: 'Payé',
  },
  reference: 'Référence',
  settlementPaid: 'Marqué comme payé',
  smsMismatch: 'Le SMS indique {{smsAmount, money}}, mais ce règlement est de {{amount, money}}.',
  noSettlementsTitle: 'Aucun règlement',
  noSettlementsMessage: 'Les demandes de paiement des livreurs s’affichent ici.',
  awaitingPayment: 'En attente de paiement',
  paidSoFar: 'Déjà payé',
  payee: 'Paiement au {{phone}}',
  fromShop: 'Depuis {{name}}',
  emptyTitle: 'Aucune livraison sur cette période',
  seeOffers: 'Voir les offres',
};
