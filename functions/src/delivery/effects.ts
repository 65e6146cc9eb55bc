import type { Effect } from '../effects/defineEffect';

export const deliveryEffects: Effect[] = [];
