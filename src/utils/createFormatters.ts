import type { TFunction } from 'i18next';
import type { Language } from '../../domain/account/profile';
import { createDateFormatters } from './formatDate';
import { createNumberFormatters } from './formatNumber';

export function createFormatters(language: Language, t: TFunction) {
  /** "INV-0042", or a provisional reference until the server assigns the number. */
  function formatReference(prefix: string, record: { id: string; number: number | null }): string {
    if (record.number === null) {
      return t('common.provisionalReference', {
        reference: `${prefix}-${record.id.slice(0, 4).toUpperCase()}`,
      });
    }
    return `${prefix}-${String(record.number).padStart(4, '0')}`;
  }

  return {
    ...createNumberFormatters(language),
    ...createDateFormatters(language, t),
    formatReference,
  };
}

export type Formatters = ReturnType<typeof createFormatters>;
