import { parseMoney } from '../input/parseNumber';
import { LIMITS } from '../limits';

export interface PaymentSms {
  /** null for a sender's transfer SMS, which has no id. */
  reference: string | null;
  amount: number | null;
}

/** Shorter text is a typed reference, even when it resembles an amount, as RF123456 does. */
const MIN_SMS_WORD_COUNT = 4;

const REFERENCE_PATTERN =
  /\b(external )?(?:txn?\.? ?id|ft ?id|tid|trans(?:action|\.)? ?id|id de (?:la )?transaction)[ :.#]*((?=[a-z]*\d)[a-z\d][a-z\d.]{4,}?)(?=$|[^a-z\d.]|\.(?![a-z]?\d))/gi;

const NUMBER_SOURCE = String.raw`(?:\d{1,3}(?:[,. ]\d{3})+|\d+)(?:[.,]\d{2})?(?!\d)`;
const CURRENCY_SOURCE = '(?:rwf|frw|rf)';
const AMOUNT_PATTERN = new RegExp(
  String.raw`\b${CURRENCY_SOURCE} ?(${NUMBER_SOURCE})|\b(${NUMBER_SOURCE}) ?${CURRENCY_SOURCE}\b`,
  'gi',
);

/** Matches the text before a fee or a balance, in English, French or Kinyarwanda. */
const OTHER_AMOUNT_PREFIX =
  /\b(?:fees?|charge|bal|balance|solde|frais|ikiguzi|usigaranye|asigaye)\b[^\d]{0,12}$/i;

function findReferences(text: string): string[] {
  const references = [...text.matchAll(REFERENCE_PATTERN)].flatMap(
    ([, externalPrefix, reference]) => (reference && !externalPrefix ? [reference] : []),
  );
  return [...new Set(references)];
}

function findPaidAmount(text: string): number | null {
  const match = [...text.matchAll(AMOUNT_PATTERN)].find(
    ({ index }) => !OTHER_AMOUNT_PREFIX.test(text.slice(0, index)),
  );
  const result = parseMoney(match?.[1] ?? match?.[2] ?? '');
  return 'value' in result && result.value > 0 ? result.value : null;
}

/**
 * Reads a mobile-money confirmation. Returns null when smsText holds neither a labelled id nor an
 * amount, and "ambiguous" when it holds the ids of several payments.
 */
export function parsePaymentSms(smsText: string): PaymentSms | 'ambiguous' | null {
  const text = smsText.slice(0, LIMITS.paymentSmsLength).normalize('NFKC').replace(/\s+/g, ' ');
  const [reference = null, ...otherReferences] = findReferences(text);
  const amount = text.trim().split(' ').length < MIN_SMS_WORD_COUNT ? null : findPaidAmount(text);

  if (otherReferences.length > 0) {
    return 'ambiguous';
  }
  return reference === null && amount === null ? null : { reference, amount };
}
