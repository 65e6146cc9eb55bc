import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { AppText } from '../../../components/content/AppText';
import { useTheme } from '../../../components/theme/ThemeContext';
import { radius, spacing } from '../../../constants/theme';

const SHELL_PATH = 'M14,4H166Q178,4 175,16L165,58Q162,68 152,68H28Q18,68 15,58L5,16Q2,4 14,4Z';
const PIN_X_VALUES = [30, 46, 62, 78, 94, 110, 126, 142];
const PIN_Y_VALUES = [15, 45];

/** The 16-pin OBD-II socket, so that the user knows what to look for. */
export function SocketIllustration() {
  const { t } = useTranslation();
  const { colors, tones } = useTheme();

  return (
    <View style={[styles.frame, { backgroundColor: tones.brand.fill }]}>
      <Svg width={180} height={72}>
        <Path d={SHELL_PATH} fill={colors.surface} stroke={tones.brand.text} strokeWidth={3} />
        <Rect x={40} y={34} width={100} height={4} rx={2} fill={colors.inputBorder} />
        {PIN_Y_VALUES.flatMap(y =>
          PIN_X_VALUES.map(x => (
            <Rect
              key={`${x},${y}`}
              x={x}
              y={y}
              width={8}
              height={12}
              rx={2}
              fill={tones.brand.text}
            />
          )),
        )}
      </Svg>
      <AppText variant="label" color="brand" align="center">
        {t('obd.instructions.socket')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', gap: spacing.sm, padding: spacing.lg, borderRadius: radius.pill },
});
