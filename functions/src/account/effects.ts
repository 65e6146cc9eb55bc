import type { Effect } from '../effects/defineEffect';
import { publishDirectoryEntry } from './publishDirectoryEntry';

export const accountEffects: Effect[] = [publishDirectoryEntry];
