import type { WorkLine } from '../billing/pricing';
import type { Job } from '../jobs/job';
import type { RecordReader } from '../records/RecordReader';
import type { Part } from './part';

export interface PartNeed {
  part: Part;
  requiredQty: number;
  shortfallQty: number;
}

/** Sums the lines of one part. Stock is in whole units, so a partly used unit counts as one. */
export function calculatePartNeed(part: Part, lines: Pick<WorkLine, 'partId' | 'qty'>[]): PartNeed {
  const hundredths = lines
    .filter(line => line.partId === part.id)
    .reduce((sum, line) => sum + Math.round(line.qty * 100), 0);
  const requiredQty = Math.ceil(hundredths / 100);
  return { part, requiredQty, shortfallQty: Math.max(0, requiredQty - part.qty) };
}

/** Ignores lines that name no part in the garage's current stock list. */
export async function loadJobPartNeeds(
  reader: Pick<RecordReader, 'findRecord'>,
  job: Job,
): Promise<PartNeed[]> {
  const partIds = new Set(job.workLines.flatMap(line => line.partId ?? []));
  const parts = await Promise.all([...partIds].map(id => reader.findRecord('parts', id)));
  return parts
    .filter(part => part !== null)
    .filter(part => part.businessId === job.businessId && !part.isArchived)
    .map(part => calculatePartNeed(part, job.workLines));
}
