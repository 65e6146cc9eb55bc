import type { SeedContext } from './SeedContext';
import type { SeedGarageIds } from './seedGarages';

export async function seedStock(_context: SeedContext, _garageIds: SeedGarageIds) {}
