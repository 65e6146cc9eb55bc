import type { Scene } from '../Scene';

export const messagingScenes: Scene[] = [];
