import type { ReactNode } from 'react';
import { View } from 'react-native';
import { radius, spacing } from '../../constants/theme';
import { createStyles } from '../theme/createStyles';

interface MapPanelLayoutProps {
  /** Fills the top of the screen. Without it, the panel takes the whole height. */
  map: ReactNode;
  children: ReactNode;
}

/** A fixed map above a rounded panel. Only the panel's content scrolls, so a drag on the map pans it. */
export function MapPanelLayout({ map, children }: MapPanelLayoutProps) {
  const styles = useStyles();
  const hasMap = Boolean(map);
  return (
    <>
      {hasMap && <View style={styles.map}>{map}</View>}
      <View style={[styles.panel, hasMap && styles.overlappingPanel]}>{children}</View>
    </>
  );
}

const useStyles = createStyles(({ colors, shadows }) => ({
  map: { height: '38%' },
  panel: {
    flex: 1,
    gap: spacing.xs,
    paddingTop: spacing.lg,
    paddingHorizontal: spacing.gutter,
    backgroundColor: colors.background,
  },
  overlappingPanel: {
    marginTop: -spacing.lg,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    boxShadow: shadows.panel,
  },
}));
