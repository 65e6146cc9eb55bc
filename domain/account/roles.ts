import { z } from 'zod';

export const ROLES = ['customer', 'owner', 'mechanic', 'driver', 'retailer'] as const;
export const roleSchema = z.enum(ROLES);
export type Role = z.infer<typeof roleSchema>;

/** Roles that keep vehicles and can be a job's customer. */
export const VEHICLE_OWNER_ROLES: readonly Role[] = ['customer', 'driver'];
