import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { Language } from '../../../../domain/account/profile';
import type { DocumentLocale } from '../../../services/jobs/documents/DocumentLocale';
import { createFormatters } from '../../../utils/createFormatters';

/** language defaults to the app's. */
export function useDocumentLocale(language?: Language): DocumentLocale {
  const { i18n } = useTranslation();
  const targetLanguage = language ?? (i18n.language as Language);

  return useMemo(() => {
    const t = i18n.getFixedT(targetLanguage);
    return { t, ...createFormatters(targetLanguage, t) };
  }, [i18n, targetLanguage]);
}
