import { Ionicons, type IoniconsIconName } from '@react-native-vector-icons/ionicons/static';
import { memo } from 'react';
import { useContentColor, type ContentColor } from '../theme/ThemeContext';

export type IconName = IoniconsIconName;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ContentColor;
}

/** Decorative: the control or text beside it carries the meaning. */
export const Icon = memo(function IconContent({ name, size = 20, color = 'text' }: IconProps) {
  return <Ionicons name={name} size={size} color={useContentColor(color)} aria-hidden />;
});
