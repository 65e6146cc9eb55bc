import type { Scene } from '../Scene';
import { accountScenes } from './accountScenes';
import { conflictScene } from './conflictScene';
import { deliveryScenes } from './deliveryScenes';
import { diagnosticsScenes } from './diagnosticsScenes';
import { jobScenes } from './jobScenes';
import { messagingScenes } from './messagingScenes';
import { stockScenes } from './stockScenes';
import { vehicleScenes } from './vehicleScenes';

export const SCENES: Scene[] = [
  ...accountScenes,
  ...jobScenes,
  ...vehicleScenes,
  ...stockScenes,
  ...deliveryScenes,
  ...messagingScenes,
  ...diagnosticsScenes,
  conflictScene,
];
