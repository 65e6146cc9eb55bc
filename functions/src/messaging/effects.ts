import type { Effect } from '../effects/defineEffect';
import { populateNewThread } from './populateNewThread';
import { refreshProfileThreads } from './refreshProfileThreads';
import { refreshJobThread, refreshOrderThread } from './refreshSubjectThread';

export const messagingEffects: Effect[] = [
  populateNewThread,
  refreshJobThread,
  refreshOrderThread,
  refreshProfileThreads,
];
