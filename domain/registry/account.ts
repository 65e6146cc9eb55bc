import { z } from 'zod';
import { newProfileSchema, profilesCollection } from '../account/profile';
import { updateProfile } from '../account/updateProfile';
import { businessesCollection, newBusinessSchema } from '../business/business';
import { countersCollection } from '../business/counter';
import { directoryEntriesCollection } from '../business/directoryEntry';
import { notificationsCollection } from '../notifications/notification';
import { idSchema } from '../records/fieldSchemas';

export const accountCollections = {
  profiles: profilesCollection,
  businesses: businessesCollection,
  directoryEntries: directoryEntriesCollection,
  counters: countersCollection,
  notifications: notificationsCollection,
};

export const accountCommands = { updateProfile };

export const accountCallables = {
  createProfile: { inputSchema: newProfileSchema, outputSchema: z.null() },
  updateRoles: { inputSchema: newProfileSchema.pick({ roles: true }), outputSchema: z.null() },
  createBusiness: {
    inputSchema: newBusinessSchema,
    outputSchema: z.object({ businessId: idSchema }),
  },
};

export type AccountErrorCode =
  'role_required' | 'role_in_use' | 'business_has_open_work' | 'password_incorrect';
