import type { Job, JobEvent } from '../jobs/job';
import { isInReportPeriod, type ReportPeriod } from '../reports/reportPeriod';
import { MS_PER_HOUR } from '../time/kigaliTime';

export interface StaffPerformance {
  /** Jobs that reached ready in the period. */
  doneCount: number;
  /** The mean time from in_progress to ready; null without a finished job. */
  averageHours: number | null;
  /** Rework opened in the period for this mechanic's jobs, whoever repairs it. */
  reworkCount: number;
}

function findEventTime(job: Job, type: JobEvent['type']): number | undefined {
  return job.timeline.find(event => event.type === type)?.at;
}

export function calculatePerformance(
  jobs: Job[],
  staffId: string,
  period: ReportPeriod,
): StaffPerformance {
  const durationsMs = jobs
    .filter(job => job.mechanicId === staffId)
    .flatMap(job => {
      const startedAt = findEventTime(job, 'in_progress');
      const readyAt = findEventTime(job, 'ready');
      const isDone =
        startedAt !== undefined && readyAt !== undefined && isInReportPeriod(readyAt, period);
      // The two events can come from phones whose clocks disagree.
      return isDone ? [Math.max(0, readyAt - startedAt)] : [];
    });
  const totalHours = durationsMs.reduce((sum, durationMs) => sum + durationMs, 0) / MS_PER_HOUR;
  const reworkJobs = jobs.filter(
    job =>
      job.reworkMechanicId === staffId &&
      job.status !== 'cancelled' &&
      isInReportPeriod(job.createdAt, period),
  );

  return {
    doneCount: durationsMs.length,
    averageHours: durationsMs.length > 0 ? totalHours / durationsMs.length : null,
    reworkCount: reworkJobs.length,
  };
}
