import type { Part, PartCategory } from '../stock/part';

const MAX_TOKEN_LENGTH = 20;

/** Splits text into runs of letters and runs of digits, so "RAV4", "rav 4" and "Rav-4" are equal. */
function splitIntoWords(text: string): string[] {
  const plainText = text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
  return (plainText.match(/\p{L}+|\d+/gu) ?? []).map(word => word.slice(0, MAX_TOKEN_LENGTH));
}

function getCategoryToken(category: PartCategory): string {
  return `category:${category}`;
}

/** Returns the part's category, and every prefix of every word that describes it. */
export function buildSearchTokens(
  part: Pick<Part, 'sku' | 'name' | 'brand' | 'fitment' | 'category'>,
): string[] {
  const compactSku = part.sku.replace(/[\s./_-]/g, '');
  const words = splitIntoWords(
    [part.sku, compactSku, part.name, part.brand, part.fitment].join(' '),
  );
  const prefixes = words.flatMap(word => Array.from(word, (_, index) => word.slice(0, index + 1)));
  return [...new Set([getCategoryToken(part.category), ...prefixes])];
}

/** Returns the tokens that a listing must all have, with the likely most selective one first. */
export function buildQueryTokens(text: string, category: PartCategory | null): string[] {
  // The singular is a prefix of the plural, so it finds both.
  const words = splitIntoWords(text)
    .map(word => word.replace(/(.{3})s$/, '$1'))
    .sort((first, second) => second.length - first.length);
  return category ? [...words, getCategoryToken(category)] : words;
}
