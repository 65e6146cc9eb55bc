import type { Translation } from '../Translation';
import type { en } from './en';

export const rw: Translation<typeof en> = {
  quote: 'Proforma',
  invoice: 'Fagitire',
  subtotal: 'Igiteranyo',
  vat: 'TVA {{rate}}%',
  total: 'Yose hamwe',
  quoteTotal: 'Igiciro cyose',
  reviewQuote: 'Reba proforma',
  revision: 'Ivugurura rya {{revision}}',
  approveAmount: 'Emera {{amount, money}}',
  decline: 'Anga',
  declineTitle: 'Wanze iyi proforma?',
  declineMessage: 'Nta kazi gatangira. Igaraje rishobora kukoherereza indi proforma.',
  description: 'Ibisobanuro',
  quantity: 'Ingano',
  unitPrice: 'Igiciro cya kimwe',
  taxRate: "Igipimo cy'umusoro",
  saveLine: 'Bika umurongo',
  sendToCustomer: 'Oherereza umukiriya',
  quoteSaved: 'Proforma yakozwe',
  invoiceSaved: 'Fagitire yakozwe',
  tooManyLines: 'Nturenze imirongo {{maximum}}.',
  kinds: {
    labour: 'Umurimo',
    part: 'Piyese',
  },
  sections: {
    labour: 'Imirimo',
    part: 'Piyese',
  },
  addLine: {
    labour: 'Umurimo',
    part: 'Piyese',
  },
  noLines: {
    labour: 'Nta murimo urajyamo.',
    part: 'Nta piyese irajyamo.',
  },
  quoteStatuses: {
    draft: 'Imbanzirizamushinga',
    sent: 'Itegereje igisubizo',
    accepted: 'Yemewe',
    declined: 'Yanzwe',
    void: 'Yateshejwe agaciro',
  },
  errors: {
    customer_approval_required: 'Umukiriya wenyine ni we usubiza iyi proforma.',
    lines_empty: 'Shyiramo nibura umurimo umwe cyangwa piyese imwe.',
    total_too_large: 'Igiteranyo ntigishobora kurenga {{maximum, money}}.',
    discount_too_large: 'Igabanyirizwa ntirishobora kurenga {{maximum, money}}.',
    quote_revision_mismatch: 'Igaraje ryahinduye proforma. Ubu ni {{total, money}}.',
    quote_already_answered: 'Iyi proforma yamaze gusubizwa.',
    invoice_exists: 'Aka kazi gasanzwe gafite fagitire.',
  },
  changes: {
    sendQuote: 'Ohereza proforma',
    approveQuote: 'Emera proforma',
    declineQuote: 'Anga proforma',
    sendInvoice: 'Ohereza fagitire',
  },
};
