import { CommandError } from '../commands/CommandError';

/** The statuses that a job passes through, in order. */
export const JOB_STEPS = [
  'requested',
  'quoted',
  'approved',
  'in_progress',
  'ready',
  'completed',
] as const;
export const JOB_STATUSES = [...JOB_STEPS, 'cancelled'] as const;
export type JobStatus = (typeof JOB_STATUSES)[number];

const ALLOWED_TRANSITIONS: Record<JobStatus, JobStatus[]> = {
  requested: ['quoted', 'cancelled'],
  quoted: ['approved', 'cancelled'],
  approved: ['in_progress', 'cancelled'],
  in_progress: ['ready'],
  ready: ['completed'],
  completed: [],
  cancelled: [],
};

export function isOpenJobStatus(status: JobStatus): boolean {
  return status !== 'completed' && status !== 'cancelled';
}

export function canInvoiceJob(status: JobStatus): boolean {
  return status === 'ready' || status === 'completed';
}

export function isApprovedOpenStatus(status: JobStatus): boolean {
  return status === 'approved' || status === 'in_progress' || status === 'ready';
}

export function canTransitionJob(from: JobStatus, to: JobStatus): boolean {
  return ALLOWED_TRANSITIONS[from].includes(to);
}

export function assertJobNotCancelled(status: JobStatus): void {
  if (status === 'cancelled') {
    throw new CommandError('job_cancelled');
  }
}

export function assertJobOpen(status: JobStatus): void {
  assertJobNotCancelled(status);
  if (status === 'completed') {
    throw new CommandError('job_transition_invalid', { from: status });
  }
}

export function assertJobTransition(from: JobStatus, to: JobStatus): void {
  assertJobNotCancelled(from);
  if (!canTransitionJob(from, to)) {
    const code = to === 'cancelled' ? 'job_already_started' : 'job_transition_invalid';
    throw new CommandError(code, { from, to });
  }
}
