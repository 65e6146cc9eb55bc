import { z } from 'zod';
import { idSchema, nameSchema } from '../records/fieldSchemas';

export const threadSubjectSchema = z.union([
  z.object({ jobId: idSchema }),
  z.object({ orderId: idSchema }),
  z.object({
    businessId: idSchema,
    /** Default: the current user. A stored thread always has it. */
    customerId: idSchema.optional(),
    /** Titles a direct thread until the server has confirmed it. */
    businessName: nameSchema.optional(),
  }),
]);
export type ThreadSubject = z.infer<typeof threadSubjectSchema>;

/** Deterministic, so that two members who start a thread offline start the same one. */
export function getThreadId(subject: ThreadSubject, uid: string): string {
  if ('jobId' in subject) {
    return `job_${subject.jobId}`;
  }
  return 'orderId' in subject
    ? `order_${subject.orderId}`
    : `direct_${subject.businessId}_${subject.customerId ?? uid}`;
}
