import { findOpenJobs } from '../jobs/findOpenJobs';
import type { RecordReader } from '../records/RecordReader';
import { updateRecord, type RecordWrite } from '../records/recordWrites';
import { getJobMechanicFields, type StaffMember } from './staffMember';

/** Copies the member's current name and uid to their open jobs. */
export async function refreshAssignedJobs(
  reader: RecordReader,
  member: StaffMember,
): Promise<RecordWrite[]> {
  const jobs = await findOpenJobs(reader, { businessId: member.businessId, mechanicId: member.id });
  return jobs.map(job => updateRecord('jobs', job, getJobMechanicFields(member)));
}
