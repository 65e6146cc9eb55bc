import type { Job } from '../jobs/job';
import { getKigaliDate } from '../time/kigaliTime';
import type { Shift } from './shift';
import type { StaffMember } from './staffMember';

export interface StaffWorkload {
  member: StaffMember;
  /** Shifts that start today, and a night shift that is still running. */
  todayShifts: Shift[];
  isOnShift: boolean;
  /** Assigned jobs that are not ready yet. */
  jobCount: number;
}

/** Returns the active members: those on shift first, then the least busy. */
export function getStaffWorkloads(
  { members, shifts, openJobs }: { members: StaffMember[]; shifts: Shift[]; openJobs: Job[] },
  currentTime: number,
): StaffWorkload[] {
  const isRunning = (shift: Shift) => shift.start <= currentTime && currentTime < shift.end;

  return members
    .filter(member => member.active)
    .map(member => {
      const todayShifts = shifts.filter(
        shift =>
          shift.staffId === member.id &&
          (shift.date === getKigaliDate(currentTime) || isRunning(shift)),
      );
      const jobs = openJobs.filter(job => job.mechanicId === member.id && job.status !== 'ready');
      return { member, todayShifts, isOnShift: todayShifts.some(isRunning), jobCount: jobs.length };
    })
    .sort(
      (first, second) =>
        Number(second.isOnShift) - Number(first.isOnShift) ||
        first.jobCount - second.jobCount ||
        first.member.name.localeCompare(second.member.name),
    );
}
