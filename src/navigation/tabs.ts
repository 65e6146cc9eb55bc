import type { RouteProp } from '@react-navigation/native';
import type { ComponentType } from 'react';
import type { TabParams } from './routes';

type TabIconName =
  | 'home'
  | 'car-sport'
  | 'map'
  | 'construct'
  | 'cube'
  | 'calendar'
  | 'wallet'
  | 'receipt'
  | 'chatbubbles'
  | 'settings';

export interface TabDefinition {
  name: keyof TabParams;
  component: ComponentType;
  /** The filled icon; an inactive tab shows its outline. */
  icon: TabIconName;
  /** Renders a CountBadge over the icon. */
  Badge?: ComponentType;
}

export type TabRoute<Name extends keyof TabParams> = RouteProp<TabParams, Name>;
