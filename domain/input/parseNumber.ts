export type NumberErrorCode = 'required' | 'not_a_number' | 'negative' | 'not_whole' | 'ambiguous';

export type ParsedNumber = { value: number } | { error: NumberErrorCode };

const CURRENCY_PATTERN = /^(?:rwf|frw|rf)\.?|(?:rwf|frw|rf|f)\.?$/gi;
const NEGATIVE_PATTERN = /^[-−–]\s*[\d.,]|^\(.*\d.*\)$/;
/** Groups of three digits with one repeated separator, then an optional fraction. */
const GROUPED_PATTERN = /^([1-9]\d{0,2}([., '’])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d+))?$/;
const UNGROUPED_PATTERN = /^(?=.*\d)(\d*)(?:[.,](\d*))?$/;
/** One comma or point before exactly three digits: a thousands separator or a decimal mark. */
const AMBIGUOUS_PATTERN = /^[1-9]\d{0,2}[.,]\d{3}$/;

function normalizeNumberText(text: string): string {
  return text.normalize('NFKC').replace(/\s+/g, ' ').trim();
}

function parseNormalizedText(text: string): ParsedNumber {
  if (text === '') {
    return { error: 'required' };
  }
  if (NEGATIVE_PATTERN.test(text)) {
    return { error: 'negative' };
  }
  const groupedMatch = GROUPED_PATTERN.exec(text);
  if (groupedMatch) {
    const [, integerPart = '', , fractionDigits = '0'] = groupedMatch;
    return { value: Number(`${integerPart.replace(/\D/g, '')}.${fractionDigits}`) };
  }
  return UNGROUPED_PATTERN.test(text)
    ? { value: Number(text.replace(',', '.')) }
    : { error: 'not_a_number' };
}

/** Parses a whole number. A comma, point or space before three digits separates thousands. */
export function parseInteger(text: string): ParsedNumber {
  const normalizedText = normalizeNumberText(text);
  const result = parseNormalizedText(normalizedText);
  // In "1500.000" or "1,500.000" the last three digits are a mistyped group, not decimals.
  if (
    'value' in result &&
    /[.,]\d{3,}$/.test(normalizedText) &&
    result.value !== Number(normalizedText.replace(/\D/g, ''))
  ) {
    return { error: 'not_a_number' };
  }
  return 'value' in result && !Number.isInteger(result.value) ? { error: 'not_whole' } : result;
}

/** Parses whole francs, with an optional currency prefix or suffix. */
export function parseMoney(text: string): ParsedNumber {
  return parseInteger(text.trim().replace(CURRENCY_PATTERN, ''));
}

/** Parses a number with a decimal comma or point. "1,500" is ambiguous: 1.5 or 1500. */
export function parseQuantity(text: string): ParsedNumber {
  const normalizedText = normalizeNumberText(text);
  return AMBIGUOUS_PATTERN.test(normalizedText)
    ? { error: 'ambiguous' }
    : parseNormalizedText(normalizedText);
}
