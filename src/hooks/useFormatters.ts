import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { Language } from '../../domain/account/profile';
import { createFormatters, type Formatters } from '../utils/createFormatters';

export function useFormatters(): Formatters {
  const { t, i18n } = useTranslation();
  return useMemo(() => createFormatters(i18n.language as Language, t), [i18n.language, t]);
}
