import { z } from 'zod';
import { defineCollection } from '../records/defineCollection';
import { idSchema, nameSchema, phoneSchema, timestampSchema } from '../records/fieldSchemas';
import { syncedRecordSchema } from '../records/recordSchemas';
import { ROLES, roleSchema } from './roles';

export const LANGUAGES = ['en', 'fr', 'rw'] as const;
export const languageSchema = z.enum(LANGUAGES);
export type Language = z.infer<typeof languageSchema>;

export const PRIVACY_NOTICE_VERSION = 1;

export const newProfileSchema = z.object({
  name: nameSchema,
  phone: phoneSchema,
  roles: z.array(roleSchema).min(1).max(ROLES.length),
  language: languageSchema,
  /** The privacy notice that the user accepted at createdAt. */
  acceptedPrivacyVersion: z.number().int().positive(),
});

export const profileSchema = syncedRecordSchema.extend({
  ...newProfileSchema.shape,
  authId: idSchema,
  /** Access comes from these scopes alone; a role only selects screens and listeners. */
  grantedScopes: z.array(z.string()),
  /** Every staff record that the account has joined, so that deletion finds former employers. */
  staffIds: z.array(idSchema).default([]),
  biometricOn: z.boolean(),
  publicKey: z.string().nullable(),
  createdAt: timestampSchema,
});
export type Profile = z.infer<typeof profileSchema>;

// The profile has its own document listener, because its scopes parameterise every delta query.
export const profilesCollection = defineCollection({
  schema: profileSchema,
  subscriberRoles: [],
  getSummary: profile => ({ text: profile.name }),
});
