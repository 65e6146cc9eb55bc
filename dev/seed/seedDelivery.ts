import type { SeedContext } from './SeedContext';

export async function seedDelivery(_context: SeedContext) {}
