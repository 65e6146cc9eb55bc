import { Base64 } from 'js-base64';
import { z } from 'zod';
import { CommandError } from '../commands/CommandError';
import { LIMITS } from '../limits';
import { defineCollection } from '../records/defineCollection';
import { amountSchema, idSchema, nameSchema } from '../records/fieldSchemas';
import { getNamePartition } from '../records/partitions';
import { syncedRecordSchema } from '../records/recordSchemas';

export const PART_CATEGORIES = [
  'brakes',
  'filters',
  'fluids',
  'engine',
  'transmission',
  'suspension',
  'electrical',
  'tyres',
  'body',
  'other',
] as const;
export type PartCategory = (typeof PART_CATEGORIES)[number];

export const PART_CONDITIONS = ['new', 'used'] as const;
export type PartCondition = (typeof PART_CONDITIONS)[number];

export const skuSchema = z.string().trim().min(1).max(LIMITS.referenceLength);
export const stockQtySchema = z.number().int().min(0).max(LIMITS.quantity);

/** What a part is. Listings and order lines copy these fields. */
export const partDescriptionSchema = z.object({
  sku: skuSchema,
  name: nameSchema,
  brand: z.string().trim().max(LIMITS.nameLength),
  category: z.enum(PART_CATEGORIES),
  /** The vehicles that the part fits, as free text. */
  fitment: z.string().trim().max(LIMITS.fitmentLength),
  condition: z.enum(PART_CONDITIONS),
});

/** The fields that updatePart may change. Only changePartSku changes sku, and only movements qty. */
export const partDetailsSchema = partDescriptionSchema.omit({ sku: true }).extend({
  photoId: idSchema.nullable(),
  price: amountSchema,
  reorderLevel: stockQtySchema,
  /** Shown in the marketplace. It has no effect on a garage's part. */
  isListed: z.boolean(),
});
export type PartDetails = z.infer<typeof partDetailsSchema>;

const partSchema = syncedRecordSchema.extend({
  ...partDetailsSchema.shape,
  businessId: idSchema,
  sku: skuSchema,
  qty: stockQtySchema,
  /** A removed part keeps its record, so that its SKU and history can be used again. */
  isArchived: z.boolean(),
  /** Set by changePartSku: the part that now has the SKU from which this record's id derives. */
  skuRedirectId: idSchema.nullable().default(null),
});
export type Part = z.infer<typeof partSchema>;

/** SKUs that differ only in case or spacing name the same part. */
export function normalizeSku(sku: string): string {
  return sku.normalize('NFC').replace(/\s/g, '').toUpperCase();
}

/** The id derives from the first SKU, so phones, imports and deliveries cannot duplicate a part. */
export function getPartId(businessId: string, sku: string): string {
  return `${businessId}_${Base64.encodeURI(normalizeSku(sku))}`;
}

/** existingPart is the result of findPartBySku. */
export function assertSkuUnused(existingPart: Part | null): void {
  if (existingPart && !existingPart.isArchived) {
    throw new CommandError('sku_in_use', { sku: existingPart.sku, partName: existingPart.name });
  }
}

export function isBusinessPartId(partId: string, businessId: string): boolean {
  return partId.startsWith(`${businessId}_`);
}

export function isLowStock(part: Pick<Part, 'qty' | 'reorderLevel'>): boolean {
  return part.qty <= part.reorderLevel;
}

/** The quantity that brings a low part to twice its reorder level. */
export function calculateReorderQty(part: Pick<Part, 'qty' | 'reorderLevel'>): number {
  return Math.min(LIMITS.quantity, Math.max(1, 2 * part.reorderLevel - part.qty));
}

export const partsCollection = defineCollection({
  schema: partSchema,
  subscriberRoles: ['owner', 'mechanic', 'retailer'],
  getPartition: part => getNamePartition(part.name),
  views: { low: part => !part.isArchived && isLowStock(part) },
  getFileIds: part => (part.photoId ? [part.photoId] : []),
  getSummary: part => ({ text: `${part.sku} · ${part.name}` }),
});
