import type { Translation } from '../Translation';
import type { en } from './en';

export const fr: Translation<typeof en> = {
  title: 'Paiements',
  pay: 'Payer',
  payInvoice: 'Payer la facture',
  payAmount: 'Payer {{amount, money}}',
  takePayment: 'Encaisser',
  record: 'Enregistrer le paiement',
  review: 'Vérifier le paiement',
  reviewTitle: 'Avez-vous reçu ce paiement ?',
  notReceived: 'Non reçu',
  amount: 'Montant',
  leftToPay: 'Reste à payer',
  overpaid: 'Trop-perçu',
  paid: 'Payé',
  partPaid: 'Payé en partie',
  unpaid: 'Impayé',
  receivedInFull: 'Reçu en totalité',
  paidOfTotal: '{{paidAmount, number}} payés sur {{total, number}}',
  awaitingConfirmation: '{{amount, number}} à confirmer',
  payerHint: 'Votre paiement compte dès que l’entreprise le confirme.',
  payeeReferenceHint: 'Comparez-le à votre SMS ou à votre ticket.',
  overpaymentTitle: 'Supérieur au solde',
  overpaymentMessage:
    'Vous avez saisi {{amount, money}} alors qu’il reste {{dueAmount, money}} à payer.',
  recordAnyway: 'Enregistrer quand même',
  recordedToast: 'Paiement enregistré',
  confirmedToast: 'Paiement confirmé',
  methods: {
    mobile_money: 'Mobile money',
    card: 'Carte',
    cash: 'Espèces',
  },
  referenceLabels: {
    mobile_money: 'ID de transaction du SMS',
    card: 'Référence du ticket de carte',
  },
  statuses: {
    pending: 'En attente',
    confirmed: 'Confirmé',
    failed: 'Échoué',
    reversed: 'Annulé',
  },
  errors: {
    payment_reference_required:
      'Saisissez la référence de la transaction pour confirmer ce paiement.',
    payment_not_pending: 'Ce paiement a déjà été confirmé ou marqué comme échoué.',
  },
  changes: {
    recordJobPayment: 'Paiement',
    confirmPayment: 'Confirmer le paiement',
    failPayment: 'Marquer le paiement échoué',
  },
};
