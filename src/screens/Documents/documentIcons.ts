import type { VehicleDocument } from '../../../domain/documents/vehicleDocument';
import type { IconName } from '../../components/content/Icon';

export const DOCUMENT_ICONS: Record<VehicleDocument['type'], IconName> = {
  insurance: 'shield-checkmark-outline',
  inspection: 'clipboard-outline',
  registration: 'card-outline',
  other: 'document-text-outline',
};
