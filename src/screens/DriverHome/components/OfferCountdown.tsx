import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { OFFER_LIFETIME_MS } from '../../../../domain/delivery/tripOffer';
import { AppText } from '../../../components/content/AppText';
import { useTheme } from '../../../components/theme/ThemeContext';

const DIAMETER = 56;
const STROKE_WIDTH = 5;
const CENTER = DIAMETER / 2;
const RING = {
  cx: CENTER,
  cy: CENTER,
  r: (DIAMETER - STROKE_WIDTH) / 2,
  fill: 'none',
  strokeWidth: STROKE_WIDTH,
};
const CIRCUMFERENCE = 2 * Math.PI * RING.r;

export function OfferCountdown({ remainingMs }: { remainingMs: number }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const clampedMs = Math.min(remainingMs, OFFER_LIFETIME_MS);
  const seconds = Math.ceil(clampedMs / 1000);

  return (
    <View
      accessible
      role="timer"
      aria-label={t('delivery.secondsLeft', { seconds })}
      style={styles.frame}
    >
      <Svg width={DIAMETER} height={DIAMETER} style={styles.ring}>
        <Circle {...RING} stroke={colors.border} />
        <Circle
          {...RING}
          stroke={colors.brand}
          strokeLinecap="round"
          strokeDasharray={[(CIRCUMFERENCE * clampedMs) / OFFER_LIFETIME_MS, CIRCUMFERENCE]}
        />
      </Svg>
      <AppText variant="subheading" maxFontSizeMultiplier={1.2}>
        {t('delivery.seconds', { seconds })}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { width: DIAMETER, height: DIAMETER, alignItems: 'center', justifyContent: 'center' },
  ring: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
