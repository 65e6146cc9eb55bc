import { createI18n } from './createI18n';
import { resources } from './resources';
import { translateRejection } from './translateError';

function flattenKeys(translation, prefix = '') {
  return Object.entries(translation).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flattenKeys(value, `${prefix}${key}.`),
  );
}

function getPlaceholdersByKey(language) {
  return Object.fromEntries(
    flattenKeys(resources[language].translation).map(([key, text]) => [
      key,
      [...new Set(text.match(/\{\{.*?\}\}/g))].sort(),
    ]),
  );
}

it.each(['fr', 'rw'])('has every English key in %s, with the same placeholders', language => {
  expect(getPlaceholdersByKey(language)).toMatchObject(getPlaceholdersByKey('en'));
});

it('has a French _many form for each plural key', () => {
  const keys = Object.keys(getPlaceholdersByKey('fr'));
  const expectedKeys = keys
    .filter(key => key.endsWith('_other'))
    .map(key => key.replace(/_other$/, '_many'));

  expect(keys).toEqual(expect.arrayContaining(expectedKeys));
});

it.each([0, 1, 1_000_000])('resolves a Kinyarwanda plural for count %d', count => {
  expect(createI18n('rw').t('sync.rejectedCount', { count })).toBe(`Ibitemewe: ${count}`);
});

it('falls back to a general message for an error code from a newer server', () => {
  const { t } = createI18n('en');

  expect(translateRejection(t, { code: 'future_code', parameters: {} })).toBe(
    t('common.unexpectedError'),
  );
});
