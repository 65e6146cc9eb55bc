import type { Translation } from '../Translation';
import type { en } from './en';

export const fr: Translation<typeof en> = {
  quote: 'Devis',
  invoice: 'Facture',
  subtotal: 'Sous-total',
  vat: 'TVA {{rate}} %',
  total: 'Total',
  quoteTotal: 'Total du devis',
  reviewQuote: 'Voir le devis',
  revision: 'Révision {{revision}}',
  approveAmount: 'Approuver {{amount, money}}',
  decline: 'Refuser',
  declineTitle: 'Refuser ce devis ?',
  declineMessage: 'Aucun travail ne commence. Le garage pourra envoyer un nouveau devis.',
  description: 'Description',
  quantity: 'Quantité',
  unitPrice: 'Prix unitaire',
  taxRate: 'Taux de taxe',
  saveLine: 'Enregistrer la ligne',
  sendToCustomer: 'Envoyer au client',
  quoteSaved: 'Devis émis',
  invoiceSaved: 'Facture émise',
  tooManyLines: '{{maximum}} lignes au maximum.',
  kinds: {
    labour: 'Main-d’œuvre',
    part: 'Pièce',
  },
  sections: {
    labour: 'Main-d’œuvre',
    part: 'Pièces',
  },
  addLine: {
    labour: 'Travail',
    part: 'Pièce',
  },
  noLines: {
    labour: 'Pas encore de main-d’œuvre.',
    part: 'Pas encore de pièces.',
  },
  quoteStatuses: {
    draft: 'Brouillon',
    sent: 'En attente',
    accepted: 'Accepté',
    declined: 'Refusé',
    void: 'Annulé',
  },
  errors: {
    customer_approval_required: 'Seul le client peut répondre à ce devis.',
    lines_empty: 'Ajoutez au moins une ligne de main-d’œuvre ou de pièce.',
    total_too_large: 'Le total ne peut pas dépasser {{maximum, money}}.',
    discount_too_large: 'La remise ne peut pas dépasser {{maximum, money}}.',
    quote_revision_mismatch: 'Le garage a modifié le devis. Il est maintenant de {{total, money}}.',
    quote_already_answered: 'Ce devis a déjà reçu une réponse.',
    invoice_exists: 'Cette intervention a déjà une facture.',
  },
  changes: {
    sendQuote: 'Envoyer le devis',
    approveQuote: 'Approuver le devis',
    declineQuote: 'Refuser le devis',
    sendInvoice: 'Envoyer la facture',
  },
};
