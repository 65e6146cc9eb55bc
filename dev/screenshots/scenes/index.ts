import type { Scene } from '../Scene';
import { accountScenes } from './accountScenes';
import { conflictScene } from './conflictScene';
import { jobScenes } from './jobScenes';
import { stockScenes } from './stockScenes';
import { vehicleScenes } from './vehicleScenes';

export const SCENES: Scene[] = [
  ...accountScenes,
  ...jobScenes,
  ...vehicleScenes,
  ...stockScenes,
  conflictScene,
];
