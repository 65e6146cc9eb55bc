import type { Effect } from '../effects/defineEffect';

export const stockEffects: Effect[] = [];
