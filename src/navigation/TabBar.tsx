import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../components/content/AppText';
import { Gradient } from '../components/content/Gradient';
import { Icon } from '../components/content/Icon';
import { Touchable } from '../components/controls/Touchable';
import { createStyles } from '../components/theme/createStyles';
import { radius, spacing } from '../constants/theme';
import type { TabDefinition } from './tabs';

export function TabBar({
  state,
  navigation,
  insets,
  tabs,
}: BottomTabBarProps & { tabs: TabDefinition[] }) {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {tabs.map(({ name, icon, Badge }) => {
        const isActive = state.routes[state.index]?.name === name;
        const label = t(`common.tabs.${name}`);
        return (
          <Touchable
            key={name}
            role="tab"
            aria-label={label}
            aria-selected={isActive}
            onPress={() => navigation.navigate(name)}
            style={styles.tab}
          >
            <View style={styles.indicator}>
              {isActive && <Gradient borderRadius={radius.pill} />}
              <Icon
                name={isActive ? icon : `${icon}-outline`}
                size={22}
                color={isActive ? 'onBrand' : 'muted'}
              />
              {Badge && <Badge />}
            </View>
            <AppText
              variant={isActive ? 'badge' : 'tab'}
              color={isActive ? 'brand' : 'muted'}
              numberOfLines={1}
              maxFontSizeMultiplier={1.1}
            >
              {label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    paddingHorizontal: spacing.xs,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.sm,
  },
  indicator: { width: 54, height: 32, alignItems: 'center', justifyContent: 'center' },
}));
