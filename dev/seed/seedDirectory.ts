import type { SeedContext } from './SeedContext';

export async function seedDirectory(_context: SeedContext) {}
