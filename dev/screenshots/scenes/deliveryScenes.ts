import type { Scene } from '../Scene';

export const deliveryScenes: Scene[] = [];
