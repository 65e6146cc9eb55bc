import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '../../constants/theme';
import { AppText } from '../content/AppText';
import { Gradient } from '../content/Gradient';
import { IconButton } from '../controls/IconButton';
import { Column } from '../layout/Column';
import { useIsTabScreen } from './useIsTabScreen';

/** The header does not scroll, so its height is bounded. */
const TEXT_LIMITS = { numberOfLines: 2, maxFontSizeMultiplier: 1.3 };

export interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  /** IconButtons at the end of the header. */
  actions?: ReactNode;
}

export function ScreenHeader({ title, subtitle, actions }: ScreenHeaderProps) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  const hasBackButton = !useIsTabScreen() && navigation.canGoBack();

  return (
    <View style={{ paddingTop: insets.top }}>
      <Gradient />
      <View style={styles.bar}>
        {hasBackButton && (
          <IconButton
            icon="chevron-back"
            accessibilityLabel={t('common.back')}
            onPress={navigation.goBack}
          />
        )}
        <Column flex={1}>
          <AppText variant="heading" color="onBrand" role="heading" {...TEXT_LIMITS}>
            {title}
          </AppText>
          {Boolean(subtitle) && (
            <AppText variant="caption" color="onBrand" {...TEXT_LIMITS}>
              {subtitle}
            </AppText>
          )}
        </Column>
        {actions}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 72,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.md,
  },
});
