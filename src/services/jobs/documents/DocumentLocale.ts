import type { TFunction } from 'i18next';
import type { Formatters } from '../../../utils/createFormatters';

/** The translations and formats of one language, which need not be the app's. */
export interface DocumentLocale extends Formatters {
  t: TFunction;
}
