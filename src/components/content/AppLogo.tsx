import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { radius } from '../../constants/theme';
import { useTheme } from '../theme/ThemeContext';

/** A letter D whose counter is the jaw of a spanner. The launcher icons use the same path. */
const MARK_PATH =
  'M38,32H55A22,22 0 0 1 55,76H38A4,4 0 0 1 34,72V60H45.5L49,65H60L66.5,54L60,43H49L45.5,48H34V36A4,4 0 0 1 38,32Z';

export function AppLogo() {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Svg width={72} height={72} viewBox="18 18 72 72">
        <Rect x={18} y={18} width={72} height={72} rx={radius.card} fill={colors.onBrand} />
        <Path d={MARK_PATH} fill={colors.brand} />
      </Svg>
    </View>
  );
}
