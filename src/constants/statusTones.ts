import type { Quote } from '../../domain/billing/quote';
import type { InspectionResult } from '../../domain/inspections/inspection';
import type { JobStatus } from '../../domain/jobs/jobStatus';
import type { Payment } from '../../domain/payments/payment';
import type { Tone } from './theme';

export const JOB_STATUS_TONES: Record<JobStatus, Tone> = {
  requested: 'warning',
  quoted: 'violet',
  approved: 'info',
  in_progress: 'info',
  ready: 'success',
  completed: 'neutral',
  cancelled: 'neutral',
};

export const QUOTE_STATUS_TONES: Record<Quote['status'], Tone> = {
  draft: 'neutral',
  sent: 'warning',
  accepted: 'violet',
  declined: 'danger',
  void: 'neutral',
};

export const PAYMENT_STATUS_TONES: Record<Payment['status'], Tone> = {
  pending: 'warning',
  confirmed: 'success',
  failed: 'danger',
  reversed: 'neutral',
};

export const INSPECTION_RESULT_TONES: Record<InspectionResult, Tone> = {
  ok: 'success',
  attention: 'warning',
  fail: 'danger',
};
