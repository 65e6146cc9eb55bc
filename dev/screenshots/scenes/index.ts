import type { Scene } from '../Scene';
import { accountScenes } from './accountScenes';
import { conflictScene } from './conflictScene';
import { jobScenes } from './jobScenes';
import { vehicleScenes } from './vehicleScenes';

export const SCENES: Scene[] = [...accountScenes, ...jobScenes, ...vehicleScenes, conflictScene];
