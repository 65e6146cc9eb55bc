import { screen } from '@testing-library/react-native';
import { resources } from '../../src/i18n/resources';

const PLACEHOLDER_PATTERN = /\{\{.*?\}\}/;
const ENGLISH_DATE_PATTERN =
  /\b(Jan(uary)?|Feb(ruary)?|March|Apr(il)?|May|June?|July?|Aug(ust)?|Sep(tember)?|October|November|Dec(ember)?|(Mon|Tues|Wednes|Thurs|Fri|Satur|Sun|To|Yester)day|Tue|Wed|Thu|Fri|Sat|Sun|ago)\b/;

function listTexts(translation) {
  return typeof translation === 'string'
    ? [translation]
    : Object.values(translation).flatMap(listTexts);
}

/** A placeholder matches any text. */
function createTextPattern(text) {
  const literals = text
    .split(PLACEHOLDER_PATTERN)
    .map(literal => literal.replace(/[^\w\s]/g, '\\$&'));
  return new RegExp(`^${literals.join('.+')}$`);
}

const frenchTexts = new Set(listTexts(resources.fr));
const englishPatterns = listTexts(resources.en)
  .filter(text => !frenchTexts.has(text))
  .filter(text => text.split(PLACEHOLDER_PATTERN).some(literal => /[a-z]{3}/.test(literal)))
  .map(createTextPattern)
  .concat(ENGLISH_DATE_PATTERN);

function getTextContent(node) {
  return typeof node === 'string' ? node : (node.children ?? []).map(getTextContent).join('');
}

/** One pass that skips hidden screens, which a query would visit element by element. */
function listVisibleTexts(node) {
  if (typeof node === 'string' || node.props['aria-hidden']) {
    return [];
  }
  const { type, props, children } = node;
  return [
    type === 'Text' && getTextContent(node),
    props['aria-label'] ?? props.accessibilityLabel,
    props.placeholder,
    ...(children ?? []).flatMap(listVisibleTexts),
  ].filter(Boolean);
}

/** Returns the rendered app's visible texts, labels and placeholders. */
export function getVisibleTexts() {
  return listVisibleTexts(screen.toJSON());
}

/** Returns the visible texts that are an English translation or date. */
export function findEnglishTexts() {
  return getVisibleTexts()
    .flatMap(text => text.split(' · '))
    .filter(text => !frenchTexts.has(text) && englishPatterns.some(pattern => pattern.test(text)));
}
