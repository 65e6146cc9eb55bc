import { z } from 'zod';
import { VEHICLE_OWNER_ROLES } from '../account/roles';
import { defineCollection } from '../records/defineCollection';
import { syncedRecordSchema } from '../records/recordSchemas';

export const DELIVERY_CODE_LENGTH = 4;
export const deliveryCodeSchema = z.string().length(DELIVERY_CODE_LENGTH).regex(/^\d+$/);

/** Readable by the buyer alone. Its id is the trip's. */
export const deliveryCodesCollection = defineCollection({
  schema: syncedRecordSchema.extend({ code: deliveryCodeSchema }),
  subscriberRoles: ['owner', ...VEHICLE_OWNER_ROLES],
});
