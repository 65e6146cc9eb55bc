import type { SeedContext } from './SeedContext';

export async function seedMessaging(_context: SeedContext) {}
