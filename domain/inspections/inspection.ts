import { z } from 'zod';
import { VEHICLE_OWNER_ROLES } from '../account/roles';
import { LIMITS } from '../limits';
import { defineCollection } from '../records/defineCollection';
import {
  idSchema,
  nameSchema,
  noteSchema,
  photoIdsSchema,
  timestampSchema,
} from '../records/fieldSchemas';
import { syncedRecordSchema } from '../records/recordSchemas';
import { INSPECTION_CATEGORIES } from './checklists';

/** From best to worst. */
export const INSPECTION_RESULTS = ['ok', 'attention', 'fail'] as const;
export type InspectionResult = (typeof INSPECTION_RESULTS)[number];

export const inspectionItemSchema = z.object({
  /** A ChecklistKey, which each reader sees in their own language, or a random id for an own item. */
  id: idSchema.max(LIMITS.shortIdLength),
  category: z.enum(INSPECTION_CATEGORIES),
  label: nameSchema,
  result: z.enum(INSPECTION_RESULTS),
  note: noteSchema,
  photoIds: photoIdsSchema,
});
export type InspectionItem = z.infer<typeof inspectionItemSchema>;

/** A signed report. No command changes its items. */
const inspectionSchema = syncedRecordSchema.extend({
  jobId: idSchema,
  businessId: idSchema,
  items: z.array(inspectionItemSchema),
  signedBy: idSchema,
  signedByName: z.string(),
  at: timestampSchema,
});
export type Inspection = z.infer<typeof inspectionSchema>;

/** Returns the non-empty groups of items, worst result first. */
export function groupItemsByResult(items: InspectionItem[]) {
  return [...INSPECTION_RESULTS]
    .reverse()
    .map(result => ({ result, items: items.filter(item => item.result === result) }))
    .filter(group => group.items.length > 0);
}

export function countInspectionResults(items: InspectionItem[]) {
  const countItems = (result: InspectionResult) =>
    items.filter(item => item.result === result).length;
  return {
    okCount: countItems('ok'),
    attentionCount: countItems('attention'),
    failCount: countItems('fail'),
  };
}
export type InspectionCounts = ReturnType<typeof countInspectionResults>;

export const inspectionsCollection = defineCollection({
  schema: inspectionSchema,
  subscriberRoles: ['owner', 'mechanic', ...VEHICLE_OWNER_ROLES],
  indexedFields: ['jobId'],
  getFileIds: inspection => inspection.items.flatMap(item => item.photoIds),
});
