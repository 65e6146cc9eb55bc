import type { RecordWrite } from '../../domain/records/recordWrites';
import { getKigaliDate, MS_PER_DAY } from '../../domain/time/kigaliTime';
import { createId } from '../../src/utils/createId';

/** The records of one job, order or other subject, and how often to repeat them. */
export interface RecordGroup {
  subjectId: string;
  writes: RecordWrite[];
  copyCount: number;
  copiesPerDay: number;
}

/** No amount or quantity is this large. */
const MIN_TIMESTAMP = 1e12;
const DATE_PATTERN = /^\d{4}-\d{2}-\d{2}$/;

function backdateValue(value: unknown, ageMs: number): unknown {
  if (typeof value === 'number' && value > MIN_TIMESTAMP) {
    return value - ageMs;
  }
  if (typeof value === 'string' && DATE_PATTERN.test(value)) {
    return getKigaliDate(Date.parse(value) - ageMs);
  }
  return value;
}

/** Returns ever older copies of the group, with new ids that keep the links inside each copy. */
export function generateRecordCopies({
  subjectId,
  writes,
  copyCount,
  copiesPerDay,
}: RecordGroup): RecordWrite[] {
  const text = JSON.stringify(writes);
  const independentIds = writes
    .map(({ record }) => record.id)
    .filter(id => !id.includes(subjectId));

  return Array.from({ length: copyCount }).flatMap((_, index): RecordWrite[] => {
    const ageMs = Math.round(((index + 1) / copiesPerDay) * MS_PER_DAY);
    const copiedText = [subjectId, ...independentIds].reduce(
      (currentText, id) => currentText.replaceAll(id, createId()),
      text,
    );
    return JSON.parse(copiedText, (_key, value) => backdateValue(value, ageMs));
  });
}
