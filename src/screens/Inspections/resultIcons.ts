import type { InspectionResult } from '../../../domain/inspections/inspection';
import type { IconName } from '../../components/content/Icon';

export const INSPECTION_RESULT_ICONS: Record<InspectionResult, IconName> = {
  ok: 'checkmark-circle',
  attention: 'alert-circle',
  fail: 'close-circle',
};
