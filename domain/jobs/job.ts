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
import { getWeekPartition } from '../records/partitions';
import { syncedRecordSchema } from '../records/recordSchemas';
import { VEHICLE_TYPES } from '../vehicles/vehicle';
import { isOpenJobStatus, JOB_STATUSES } from './jobStatus';

const jobEventSchema = z.object({
  type: z.enum([
    ...JOB_STATUSES,
    'quote_revised',
    'quote_declined',
    'extra_quoted',
    'extra_approved',
    'extra_declined',
    'inspected',
    'progress',
    'waiting_for_parts',
    'invoiced',
    'invoice_reissued',
  ]),
  at: timestampSchema,
  actorId: idSchema,
  actorName: z.string(),
  /** The text and photos of a progress update. */
  note: noteSchema.nullable().default(null),
  photoIds: photoIdsSchema.default([]),
});
export type JobEvent = z.infer<typeof jobEventSchema>;

export const jobSchema = syncedRecordSchema.extend({
  /** Sequential per garage; null until the server assigns it. */
  number: z.number().int().nullable(),
  businessId: idSchema,
  businessName: z.string(),
  businessPhone: z.string(),
  businessLandmark: z.string().nullable().default(null),
  businessMobileMoneyCode: z.string().nullable().default(null),
  /** null for a customer without an account. */
  customerId: idSchema.nullable(),
  customerName: z.string(),
  /** Empty for a walk-in who gave no number. */
  customerPhone: z.string(),
  /** The garage's own vehicle record. The server sets it on a customer's request. */
  garageVehicleId: idSchema.nullable().default(null),
  /** The customer's vehicle record, or garageVehicleId for a customer without an account. */
  vehicleId: idSchema,
  vehicleName: z.string(),
  vehicleType: z.enum(VEHICLE_TYPES),
  plate: z.string(),
  /** From the customer's vehicle, so that a garage's scan can be checked against it. */
  vin: z.string().nullable().default(null),
  /** A staff member's id, or the owner's uid when the owner does the work. */
  mechanicId: idSchema.nullable().default(null),
  mechanicName: z.string().nullable().default(null),
  /** The mechanic's uid, when they have an account. It is maintained only while the job is open. */
  mechanicProfileId: idSchema.nullable().default(null),
  status: z.enum(JOB_STATUSES),
  description: noteSchema.min(1),
  /** Photos from the request and from intake. */
  photoIds: photoIdsSchema.default([]),
  handoverPhotoIds: photoIdsSchema.default([]),
  promisedAt: timestampSchema.nullable().default(null),
  preferredDate: dateSchema.nullable().default(null),
  odometerKm: odometerSchema.nullable().default(null),
  /** The approved work. Mechanics read the job, so these lines have no prices. */
  workLines: z.array(workLineSchema).default([]),
  isWaitingForParts: z.boolean().default(false),
  /** True while an order for this job is on its way. Maintained by the server. */
  hasOpenOrder: z.boolean().default(false),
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
  /** For rework: the completed job that came back, and its mechanicId. */
  reworkOfJobId: idSchema.nullable().default(null),
  reworkMechanicId: idSchema.nullable().default(null),
});
export type Job = z.infer<typeof jobSchema>;

export function getLastEventTime(job: Job): number {
  return job.timeline.reduce((time, event) => Math.max(time, event.at), job.createdAt);
}

export const jobsCollection = defineCollection({
  schema: jobSchema,
  subscriberRoles: ['owner', 'mechanic', ...VEHICLE_OWNER_ROLES],
  indexedFields: ['vehicleId', 'garageVehicleId', 'reworkOfJobId'],
  getPartition: job => getWeekPartition(getLastEventTime(job)),
  views: {
    open: job => isOpenJobStatus(job.status),
    uninvoiced: job =>
      job.status === 'completed' && !job.timeline.some(event => event.type === 'invoiced'),
  },
  getFileIds: job => [
    ...job.photoIds,
    ...job.handoverPhotoIds,
    ...job.timeline.flatMap(event => event.photoIds),
  ],
  getSummary: job => ({ text: `${job.plate} · ${job.description}` }),
});
