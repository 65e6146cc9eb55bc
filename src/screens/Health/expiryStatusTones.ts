import type { ExpiryStatus } from '../../../domain/documents/documentStatus';
import type { ContentColor } from '../../components/theme/ThemeContext';
import type { Tone } from '../../constants/theme';

export const EXPIRY_STATUS_TONES: Record<ExpiryStatus, Tone> = {
  valid: 'success',
  due_soon: 'warning',
  overdue: 'danger',
};

export function getExpiryTextColor(status: ExpiryStatus): ContentColor {
  return status === 'valid' ? 'text' : EXPIRY_STATUS_TONES[status];
}
