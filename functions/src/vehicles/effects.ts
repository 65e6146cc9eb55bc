import type { Effect } from '../effects/defineEffect';
import { publishReview } from './publishReview';

export const vehicleEffects: Effect[] = [publishReview];
