import type { Scene } from '../Scene';
import { accountScenes } from './accountScenes';
import { conflictScene } from './conflictScene';
import { deliveryScenes } from './deliveryScenes';
import { diagnosticsScenes } from './diagnosticsScenes';
import { jobScenes } from './jobScenes';
import { messagingScenes } from './messagingScenes';
import { newBusinessScenes } from './newBusinessScenes';
import { queryStateScene } from './queryStateScene';
import { stockScenes } from './stockScenes';
import { stockStateScenes } from './stockStateScenes';
import { vehicleScenes } from './vehicleScenes';

/** Groups run concurrently. The stock and delivery scenes show the same order, so they share a group. */
export const SCENE_GROUPS: Scene[][] = [
  [...jobScenes, conflictScene],
  [
    ...accountScenes,
    ...vehicleScenes,
    ...diagnosticsScenes,
    queryStateScene,
    ...newBusinessScenes,
    ...stockStateScenes,
  ],
  [...messagingScenes, ...stockScenes, ...deliveryScenes],
];
