import type { OdometerReading } from './odometerReadings';

export interface OdometerConflict {
  type: 'too_low' | 'too_high' | 'duplicate';
  reading: OdometerReading;
}

/** Fill-ups of one date are accepted in any order, but a new one cannot precede the whole log. */
function findFillUpConflict(
  fillUps: OdometerReading[],
  candidate: OdometerReading,
): OdometerConflict | null {
  const duplicate = fillUps.find(
    fillUp => fillUp.recordId !== candidate.recordId && fillUp.odometerKm === candidate.odometerKm,
  );
  if (duplicate) {
    return { type: 'duplicate', reading: duplicate };
  }
  const [firstFillUp] = fillUps;
  const isNew = fillUps.every(fillUp => fillUp.recordId !== candidate.recordId);
  if (
    isNew &&
    firstFillUp?.date === candidate.date &&
    candidate.odometerKm < firstFillUp.odometerKm
  ) {
    return { type: 'too_low', reading: firstFillUp };
  }
  return null;
}

/**
 * Checks a new or edited reading against its neighbours by date. A garage's reading never
 * conflicts, because the owner cannot correct it.
 */
export function findOdometerConflict(
  sortedReadings: OdometerReading[],
  candidate: OdometerReading,
): OdometerConflict | null {
  const otherReadings = sortedReadings.filter(
    ({ source, recordId }) =>
      source !== 'garage' && !(source === candidate.source && recordId === candidate.recordId),
  );
  // A manual reading is the current value, so it also follows the readings of its own date.
  const previous = otherReadings
    .filter(({ date }) => date < candidate.date || candidate.source === 'manual')
    .at(-1);
  const next = otherReadings.find(({ date }) => date > candidate.date);

  if (previous && candidate.odometerKm < previous.odometerKm) {
    return { type: 'too_low', reading: previous };
  }
  if (next && candidate.odometerKm > next.odometerKm) {
    return { type: 'too_high', reading: next };
  }
  const fillUps = sortedReadings.filter(reading => reading.source === 'fuel');
  return candidate.source === 'fuel' ? findFillUpConflict(fillUps, candidate) : null;
}
