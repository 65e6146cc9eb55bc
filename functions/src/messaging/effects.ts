import type { Effect } from '../effects/defineEffect';

export const messagingEffects: Effect[] = [];
