import type { TFunction } from 'i18next';
import type { ExpiringDocument } from '../../domain/documents/documentStatus';
import type { VehicleDocument } from '../../domain/documents/vehicleDocument';
import { countDaysBetween } from '../../domain/time/calendarDates';

export function getDocumentName(t: TFunction, document: VehicleDocument): string {
  return document.title ?? t(`documents.types.${document.type}`);
}

/** "Insurance expires 15 Jan". */
export function describeDocumentExpiry(
  t: TFunction,
  document: ExpiringDocument,
  isExpired: boolean,
): string {
  return t(isExpired ? 'documents.nameExpired' : 'documents.nameExpires', {
    name: getDocumentName(t, document),
    date: document.expiresOn,
  });
}

/** "7 days left". */
export function describeRemainingValidity(t: TFunction, expiresOn: string, today: string): string {
  const dayCount = countDaysBetween(today, expiresOn);
  if (dayCount < 0) {
    return t('documents.expired');
  }
  return dayCount === 0 ? t('documents.lastDay') : t('documents.daysLeft', { count: dayCount });
}
