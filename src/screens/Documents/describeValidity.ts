import type { TFunction } from 'i18next';
import { getExpiryStatus, isDocumentRenewed } from '../../../domain/documents/documentStatus';
import type { VehicleDocument } from '../../../domain/documents/vehicleDocument';
import type { VehicleOverview } from '../../../domain/vehicles/buildVehicleOverview';
import type { Tone } from '../../constants/theme';
import { describeRemainingValidity } from '../../utils/describeDocument';
import { EXPIRY_STATUS_TONES } from '../Health/expiryStatusTones';

/** Returns null for a document without an expiry date. */
export function describeValidity(
  t: TFunction,
  { documents, today }: VehicleOverview,
  document: VehicleDocument,
): { tone: Tone; label: string; isRenewed: boolean; isRenewalDue: boolean } | null {
  if (!document.expiresOn) {
    return null;
  }
  if (isDocumentRenewed(document, documents)) {
    return { tone: 'neutral', label: t('documents.renewed'), isRenewed: true, isRenewalDue: false };
  }
  const status = getExpiryStatus(document.expiresOn, today);
  const isRenewalDue = status !== 'valid';
  return {
    tone: EXPIRY_STATUS_TONES[status],
    label: isRenewalDue
      ? describeRemainingValidity(t, document.expiresOn, today)
      : t('documents.valid'),
    isRenewed: false,
    isRenewalDue,
  };
}
