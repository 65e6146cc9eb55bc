import type { Translation } from '../Translation';
import type { en } from './en';

export const rw: Translation<typeof en> = {
  title: 'Ubwishyu',
  pay: 'Ishyura',
  payInvoice: 'Ishyura fagitire',
  payAmount: 'Ishyura {{amount, money}}',
  takePayment: 'Akira ubwishyu',
  record: 'Andika ubwishyu',
  review: 'Genzura ubwishyu',
  reviewTitle: 'Wakiriye aya mafaranga?',
  notReceived: 'Sinayakiriye',
  amount: 'Amafaranga',
  leftToPay: 'Asigaye',
  overpaid: 'Ayarenzeho',
  paid: 'Byishyuwe',
  partPaid: 'Igice cyishyuwe',
  unpaid: 'Ibitishyuwe',
  receivedInFull: 'Yose yakiriwe',
  paidOfTotal: 'Hishyuwe {{paidAmount, number}} kuri {{total, number}}',
  awaitingConfirmation: '{{amount, number}} ategereje kwemezwa',
  payerHint: 'Ubwishyu bwawe bubarwa ari uko uwo wishyuye abwemeje.',
  payeeReferenceHint: 'Yigereranye na SMS cyangwa inyemezabwishyu yawe.',
  overpaymentTitle: 'Arenze asigaye',
  overpaymentMessage: 'Wanditse {{amount, money}}, kandi hasigaye {{dueAmount, money}} gusa.',
  recordAnyway: 'Yandike uko ari',
  recordedToast: 'Ubwishyu bwanditswe',
  confirmedToast: 'Ubwishyu bwemejwe',
  methods: {
    mobile_money: 'Mobile money',
    card: 'Ikarita',
    cash: 'Kashi',
  },
  referenceLabels: {
    mobile_money: "Nimero y'igikorwa iri muri SMS",
    card: 'Nimero iri ku nyemezabwishyu',
  },
  statuses: {
    pending: 'Butegereje',
    confirmed: 'Bwemejwe',
    failed: 'Bwanze',
    reversed: 'Bwasubijwe',
  },
  errors: {
    payment_reference_required: "Andika nimero y'igikorwa kugira ngo wemeze ubu bwishyu.",
    payment_not_pending: 'Ubu bwishyu bwamaze kwemezwa cyangwa kwangwa.',
  },
  changes: {
    recordJobPayment: 'Ubwishyu',
    confirmPayment: 'Emeza ubwishyu',
    failPayment: 'Emeza ko ubwishyu bwanze',
  },
};
