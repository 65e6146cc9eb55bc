import type { Effect } from '../effects/defineEffect';

export const diagnosticsEffects: Effect[] = [];
