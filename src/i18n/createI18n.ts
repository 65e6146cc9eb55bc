import './locales';
import { createInstance, type i18n as I18n } from 'i18next';
import type { Language } from '../../domain/account/profile';
import { createFormatters } from '../utils/createFormatters';
import { resources } from './resources';

/** Each language's name in that language. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  fr: 'Français',
  rw: 'Ikinyarwanda',
};

/** Translations format a parameter with {{name, money}}, {{name, number}} or {{name, date}}. */
export function createI18n(language: Language): I18n {
  const i18n = createInstance();
  i18n.init({
    resources,
    lng: language,
    fallbackLng: 'en',
    initAsync: false,
    interpolation: { escapeValue: false },
  });

  const getFormatters = (targetLanguage: string = language) =>
    createFormatters(targetLanguage as Language, i18n.getFixedT(targetLanguage));
  const { formatter } = i18n.services;
  formatter?.add('money', (value, targetLanguage) =>
    getFormatters(targetLanguage).formatMoney(value),
  );
  formatter?.add('number', (value, targetLanguage) =>
    getFormatters(targetLanguage).formatNumber(value),
  );
  formatter?.add('date', (value, targetLanguage) =>
    getFormatters(targetLanguage).formatDate(value),
  );
  return i18n;
}
