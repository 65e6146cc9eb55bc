import type { TFunction } from 'i18next';
import { z } from 'zod';
import { odometerSchema } from '../../../domain/records/fieldSchemas';
import { findOdometerConflict } from '../../../domain/vehicles/findOdometerConflict';
import type { OdometerReading } from '../../../domain/vehicles/odometerReadings';
import { integerField } from '../../utils/formFields';

export const odometerField = integerField.pipe(odometerSchema);

/** Returns a zod refinement that reports a conflicting reading on a form's odometerKm field. */
export function createOdometerCheck(
  t: TFunction,
  readings: OdometerReading[],
  /** date applies when the form has no date field. */
  candidate: Omit<OdometerReading, 'odometerKm'>,
) {
  return function checkOdometer(
    values: { odometerKm: number | null; date?: string },
    context: z.RefinementCtx,
  ): void {
    const { odometerKm, date = candidate.date } = values;
    const conflict =
      odometerKm === null
        ? null
        : findOdometerConflict(readings, { ...candidate, date, odometerKm });
    if (!conflict) {
      return;
    }
    const { type, reading } = conflict;
    const source = t(`vehicles.readingSources.${reading.source}`, { date: reading.date });
    context.addIssue({
      code: 'custom',
      path: ['odometerKm'],
      message: t(`vehicles.odometerConflicts.${type}`, { odometerKm: reading.odometerKm, source }),
    });
  };
}
