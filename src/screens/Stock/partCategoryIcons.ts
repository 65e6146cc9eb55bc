import type { PartCategory } from '../../../domain/stock/part';
import type { IconName } from '../../components/content/Icon';

export const PART_CATEGORY_ICONS: Record<PartCategory, IconName> = {
  brakes: 'disc-outline',
  filters: 'funnel-outline',
  fluids: 'water-outline',
  engine: 'speedometer-outline',
  transmission: 'cog-outline',
  suspension: 'swap-vertical-outline',
  electrical: 'flash-outline',
  tyres: 'aperture-outline',
  body: 'car-outline',
  other: 'cube-outline',
};
