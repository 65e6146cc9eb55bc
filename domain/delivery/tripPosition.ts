import { ordersCollection } from '../orders/order';
import { defineCollection } from '../records/defineCollection';
import { idSchema, positionSchema } from '../records/fieldSchemas';
import { syncedRecordSchema } from '../records/recordSchemas';
import { tripDriverSchema } from './trip';

/**
 * What the buyer and the retailer see of a driver. Its id is the trip's. The server creates and
 * deletes it, and the driver writes position, so updatedAt is the position's time.
 */
export const tripPositionsCollection = defineCollection({
  schema: syncedRecordSchema.extend({
    driverId: idSchema,
    driver: tripDriverSchema,
    position: positionSchema.nullable(),
  }),
  subscriberRoles: ordersCollection.subscriberRoles,
});
