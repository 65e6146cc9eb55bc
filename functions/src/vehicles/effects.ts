import type { Effect } from '../effects/defineEffect';

export const vehicleEffects: Effect[] = [];
