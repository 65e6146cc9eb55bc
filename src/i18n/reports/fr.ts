import type { Translation } from '../Translation';
import type { en } from './en';

export const fr: Translation<typeof en> = {
  errors: {},
  changes: {},
  title: 'Rapports',
  moneyReceived: 'Encaissé',
  paymentCount_one: '{{count}} paiement',
  paymentCount_other: '{{count}} paiements',
  paymentCount_many: '{{count}} paiements',
  dayCount_one: '{{count}} jour',
  dayCount_other: '{{count}} jours',
  dayCount_many: '{{count}} jours',
  units: {
    day: 'Jour',
    week: 'Semaine',
    month: 'Mois',
  },
  kinds: {
    labour: 'Main-d’œuvre',
    part: 'Pièces',
    unallocated: 'Pas encore chiffré',
  },
  byMethod: 'Par mode de paiement',
  byKind: 'Main-d’œuvre et pièces',
  allocationHint:
    'Montants TTC. Chaque paiement est réparti au prorata de la main-d’œuvre et des pièces de l’intervention.',
  percentage: '{{value}} %',
  thousands: '{{value}}k',
  millions: '{{value}}M',
  chartLabel:
    '{{amount, money}} encaissés sur la période choisie. La meilleure période affichée atteint {{maximum, money}}.',
  noRevenue: 'Aucun paiement confirmé sur cette période.',
  exportCsv: 'Exporter en CSV',
  date: 'Date',
  debtors: 'Créances',
  owedSince: 'Dû depuis le',
  daysOwed: 'Jours',
  notInvoiced: 'Non facturé',
  olderThan: 'Plus de {{days}} jours',
  noDebtsTitle: 'Aucune créance',
  noDebtsMessage: 'Les factures impayées apparaissent ici, les plus anciennes d’abord.',
  linkHint: 'Recettes et factures impayées',
};
