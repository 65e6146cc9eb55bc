import { z } from 'zod';
import { LIMITS } from '../limits';

export const idSchema = z.string().regex(/^[A-Za-z0-9][\w.-]{0,199}$/);

/** Milliseconds since the Unix epoch. */
export const timestampSchema = z.number().int().nonnegative();

/** A calendar date in Kigali, as YYYY-MM-DD. */
export const dateSchema = z.iso.date();

/** Whole Rwandan francs; RWF has no minor unit. */
export const amountSchema = z.number().int().min(0).max(LIMITS.amount);

export const nameSchema = z.string().trim().min(1).max(LIMITS.nameLength);
export const noteSchema = z.string().trim().max(LIMITS.noteLength);
export const odometerSchema = z.number().int().min(0).max(LIMITS.odometerKm);
export const phoneSchema = z.e164();
export const photoIdsSchema = z.array(idSchema).max(LIMITS.photoCount);

export const positionSchema = z.object({
  lat: z.number().min(-90).max(90),
  lng: z.number().min(-180).max(180),
});
export type Position = z.infer<typeof positionSchema>;
