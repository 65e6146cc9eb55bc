import { z } from 'zod';
import { VEHICLE_OWNER_ROLES } from '../account/roles';
import { workLineSchema } from '../billing/pricing';
import { defineCollection } from '../records/defineCollection';
import {
  dateSchema,
  idSchema,
  noteSchema,
  odometerSchema,
  photoIdsSchema,
  timestampSchema,
} from '../records/fieldSchemas';
import { syncedRecordSchema } from '../records/recordSchemas';
import { VEHICLE_TYPES } from '../vehicles/vehicle';
import { isOpenJobStatus, JOB_STATUSES } from './jobStatus';

const jobEventSchema = z.object({
  type: z.enum([...JOB_STATUSES, 'quote_revised', 'quote_declined', 'invoiced']),
  at: timestampSchema,
  actorId: idSchema,
  actorName: z.string(),
});
export type JobEvent = z.infer<typeof jobEventSchema>;

export const jobSchema = syncedRecordSchema.extend({
  /** Sequential per garage; null until the server assigns it. */
  number: z.number().int().nullable(),
  businessId: idSchema,
  businessName: z.string(),
  businessPhone: z.string(),
  /** null for a customer without an account. */
  customerId: idSchema.nullable(),
  customerName: z.string(),
  customerPhone: z.string(),
  vehicleId: idSchema,
  vehicleName: z.string(),
  vehicleType: z.enum(VEHICLE_TYPES),
  plate: z.string(),
  mechanicId: idSchema.nullable().default(null),
  mechanicName: z.string().nullable().default(null),
  status: z.enum(JOB_STATUSES),
  description: noteSchema.min(1),
  photoIds: photoIdsSchema.default([]),
  preferredDate: dateSchema.nullable().default(null),
  odometerKm: odometerSchema.nullable().default(null),
  /** The approved work. Mechanics read the job, so these lines have no prices. */
  workLines: z.array(workLineSchema).default([]),
  isWaitingForParts: z.boolean().default(false),
  /** Set when the inspection is signed. */
  inspectionSummary: z
    .object({
      okCount: z.number().int(),
      attentionCount: z.number().int(),
      failCount: z.number().int(),
      signedAt: timestampSchema,
    })
    .nullable()
    .default(null),
  timeline: z.array(jobEventSchema),
  createdAt: timestampSchema,
  completedAt: timestampSchema.nullable().default(null),
  countsAsService: z.boolean().default(true),
  warrantyEndsOn: dateSchema.nullable().default(null),
  reopenedAsJobId: idSchema.nullable().default(null),
});
export type Job = z.infer<typeof jobSchema>;

export function getLastEventTime(job: Job): number {
  return job.timeline.at(-1)?.at ?? job.createdAt;
}

export const jobsCollection = defineCollection({
  schema: jobSchema,
  subscriberRoles: ['owner', 'mechanic', ...VEHICLE_OWNER_ROLES],
  indexedFields: ['vehicleId'],
  views: { open: job => isOpenJobStatus(job.status) },
  getFileIds: job => job.photoIds,
  getSummary: job => ({ text: `${job.plate} · ${job.description}` }),
});
