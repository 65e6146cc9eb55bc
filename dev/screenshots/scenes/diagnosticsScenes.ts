import type { Scene } from '../Scene';

export const diagnosticsScenes: Scene[] = [];
