import { z } from 'zod';
import { jobSchema } from '../../../domain/jobs/job';
import { odometerSchema, timestampSchema } from '../../../domain/records/fieldSchemas';
import { allowBlank, integerField } from '../../utils/formFields';

/** What the garage notes when a vehicle arrives. */
export const intakeFormSchema = z.object({
  description: jobSchema.shape.description,
  odometerKm: allowBlank(integerField.pipe(odometerSchema)),
  promisedAt: timestampSchema.nullable(),
});
export type IntakeValues = z.output<typeof intakeFormSchema>;
