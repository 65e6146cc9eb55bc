import type { Scene } from '../Scene';

export const stockScenes: Scene[] = [];
