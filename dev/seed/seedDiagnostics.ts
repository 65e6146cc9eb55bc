import type { SeedContext } from './SeedContext';

export async function seedDiagnostics(_context: SeedContext) {}
