import type { ExpiryStatus } from '../../../domain/documents/documentStatus';
import type { Tone } from '../../constants/theme';

export const EXPIRY_STATUS_TONES: Record<ExpiryStatus, Tone> = {
  valid: 'success',
  due_soon: 'warning',
  overdue: 'danger',
};
