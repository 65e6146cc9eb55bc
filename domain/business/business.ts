import { z } from 'zod';
import { STANDARD_TAX_RATE_PCT, taxRateSchema } from '../billing/pricing';
import { defineCollection } from '../records/defineCollection';
import { idSchema, nameSchema, phoneSchema, positionSchema } from '../records/fieldSchemas';
import { syncedRecordSchema } from '../records/recordSchemas';

export const GARAGE_SERVICES = [
  'servicing',
  'engine',
  'brakes',
  'tyres',
  'suspension',
  'electrical',
  'diagnostics',
  'bodywork',
  'air_conditioning',
  'motorcycles',
] as const;
export type GarageService = (typeof GARAGE_SERVICES)[number];

const MINUTES_PER_DAY = 24 * 60;
const minuteOfDaySchema = z.number().int().min(0).max(MINUTES_PER_DAY);

/** Seven days from Monday, in minutes after midnight in Kigali; null is a closed day. */
const openingHoursSchema = z
  .array(
    z.object({ opensAtMinute: minuteOfDaySchema, closesAtMinute: minuteOfDaySchema }).nullable(),
  )
  .length(7);
export type OpeningHours = z.infer<typeof openingHoursSchema>;

export const newBusinessSchema = positionSchema.extend({
  kind: z.enum(['garage', 'retailer']),
  name: nameSchema,
  phone: phoneSchema,
  landmark: nameSchema,
  services: z.array(z.enum(GARAGE_SERVICES)).max(GARAGE_SERVICES.length),
  openingHours: openingHoursSchema.nullable().default(null),
  /** An independent mechanic who travels to the customer. */
  isMobile: z.boolean().default(false),
  /** A string, because a merchant code can start with 0. */
  mobileMoneyCode: z
    .string()
    .regex(/^\d{5,6}$/)
    .nullable()
    .default(null),
  tin: z
    .string()
    .regex(/^\d{9}$/)
    .nullable()
    .default(null),
  defaultTaxRatePct: taxRateSchema.default(STANDARD_TAX_RATE_PCT),
});

export const businessSchema = syncedRecordSchema.extend({
  ...newBusinessSchema.shape,
  ownerId: idSchema,
  /** Its owner dropped the role. It is off the directory and takes no new work. */
  isClosed: z.boolean().default(false),
  ratingAvg: z.number(),
  ratingCount: z.number().int(),
});
export type Business = z.infer<typeof businessSchema>;
export type BusinessKind = Business['kind'];

export const OWNER_ROLES_BY_KIND = { garage: 'owner', retailer: 'retailer' } as const;

export const businessesCollection = defineCollection({
  schema: businessSchema,
  subscriberRoles: ['owner', 'mechanic', 'retailer'],
  getSummary: business => ({ text: business.name }),
});
