import { normalizeSearchText } from '../input/search';
import { compareDates, countDaysBetween } from '../time/calendarDates';
import { EXPIRY_REMINDER_DAYS, type VehicleDocument } from './vehicleDocument';

export type ExpiringDocument = VehicleDocument & { expiresOn: string };

export type ExpiryStatus = 'valid' | 'due_soon' | 'overdue';

/** True when another of the vehicle's documents has the same type and title, and expires later. */
export function isDocumentRenewed(
  document: VehicleDocument,
  vehicleDocuments: VehicleDocument[],
): boolean {
  const { type, title, expiresOn } = document;
  return (
    expiresOn !== null &&
    vehicleDocuments.some(
      other =>
        other.type === type &&
        normalizeSearchText(other.title ?? '') === normalizeSearchText(title ?? '') &&
        other.expiresOn !== null &&
        other.expiresOn > expiresOn,
    )
  );
}

/** Returns the documents that have an expiry date and no renewal, earliest expiry first. */
export function findExpiringDocuments(vehicleDocuments: VehicleDocument[]): ExpiringDocument[] {
  return vehicleDocuments
    .filter((document): document is ExpiringDocument => document.expiresOn !== null)
    .filter(document => !isDocumentRenewed(document, vehicleDocuments))
    .sort((first, second) => compareDates(first.expiresOn, second.expiresOn));
}

export function getExpiryStatus(expiresOn: string, today: string): ExpiryStatus {
  const remainingDays = countDaysBetween(today, expiresOn);
  if (remainingDays < 0) {
    return 'overdue';
  }
  return remainingDays <= EXPIRY_REMINDER_DAYS[0] ? 'due_soon' : 'valid';
}
