import { z } from 'zod';
import { LIMITS } from '../limits';
import { defineCollection } from '../records/defineCollection';
import { idSchema, timestampSchema } from '../records/fieldSchemas';
import { syncedRecordSchema } from '../records/recordSchemas';

/** Crockford's base 32, which omits the letters that resemble digits. */
export const ACCESS_CODE_ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
export const ACCESS_CODE_LENGTH = 8;

/** A code as formatAccessCode writes it, inside a pasted message. */
const EMBEDDED_CODE_PATTERN = /\b[0-9A-Z]{4}-[0-9A-Z]{4}\b/g;

export function formatAccessCode(code: string): string {
  return `${code.slice(0, 4)}-${code.slice(4)}`;
}

/** Ignores case and separators, and reads O as 0, and I or L as 1. A shared message ends in its code. */
function normalizeAccessCode(text: string): string {
  return (text.match(EMBEDDED_CODE_PATTERN)?.at(-1) ?? text)
    .toUpperCase()
    .replace(/[^0-9A-Z]/g, '')
    .replace(/O/g, '0')
    .replace(/[IL]/g, '1');
}

export const accessCodeTextSchema = z
  .string()
  .max(LIMITS.noteLength)
  .transform(normalizeAccessCode)
  .pipe(z.string().length(ACCESS_CODE_LENGTH));

export const issuedCodeSchema = z.object({ code: z.string(), expiresAt: timestampSchema });
export type IssuedCode = z.infer<typeof issuedCodeSchema>;

/** A single-use code. Its id is a hash of the code, and only the server reads it. */
const accessCodeSchema = syncedRecordSchema.extend({
  kind: z.enum(['staff_invite', 'vehicle_claim']),
  /** The id of a staff member or of a garage vehicle. */
  subjectId: idSchema,
  expiresAt: timestampSchema,
  redeemedBy: idSchema.nullable(),
});
export type AccessCode = z.infer<typeof accessCodeSchema>;

export const accessCodesCollection = defineCollection({
  schema: accessCodeSchema,
  subscriberRoles: [],
});
