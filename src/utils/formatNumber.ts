import type { Language } from '../../domain/account/profile';

const NO_BREAK_SPACE = '\u00A0';

// French uses U+00A0 rather than U+202F, which the standard PDF fonts lack.
const SEPARATORS: Record<Language, { thousands: string; decimal: string }> = {
  en: { thousands: ',', decimal: '.' },
  fr: { thousands: NO_BREAK_SPACE, decimal: ',' },
  rw: { thousands: '.', decimal: ',' },
};

export function createNumberFormatters(language: Language) {
  const { thousands, decimal } = SEPARATORS[language];

  /** Shows exactly fractionDigits decimals. */
  function formatNumber(value: number, fractionDigits = 0): string {
    const [integerPart = '', fractionPart] = value.toFixed(fractionDigits).split('.');
    const groupedPart = integerPart.replace(/\B(?=(\d{3})+$)/g, thousands);
    return fractionPart ? `${groupedPart}${decimal}${fractionPart}` : groupedPart;
  }

  /** Shows at most two decimals and no grouping, so parseQuantity reads it back unambiguously. */
  function formatQuantity(value: number): string {
    return String(Number(value.toFixed(2))).replace('.', decimal);
  }

  function formatMoney(amount: number): string {
    const parts = language === 'fr' ? [formatNumber(amount), 'RWF'] : ['RWF', formatNumber(amount)];
    return parts.join(NO_BREAK_SPACE);
  }

  /** Shows one decimal for a fractional distance under 100 km. */
  function formatDistance(distanceKm: number): string {
    const fractionDigits = distanceKm < 100 && !Number.isInteger(distanceKm) ? 1 : 0;
    return `${formatNumber(distanceKm, fractionDigits)}${NO_BREAK_SPACE}km`;
  }

  return { formatNumber, formatQuantity, formatMoney, formatDistance };
}
