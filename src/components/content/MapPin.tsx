import { View } from 'react-native';
import { radius } from '../../constants/theme';
import { createStyles } from '../theme/createStyles';
import { AppText } from './AppText';
import { Icon } from './Icon';

export function MapPin({ label, isHighlighted }: { label: string; isHighlighted?: boolean }) {
  const styles = useStyles();
  return (
    <View style={[styles.pin, isHighlighted && styles.highlightedPin]}>
      {label ? (
        <AppText variant="badge" color="onBrand" allowFontScaling={false}>
          {label}
        </AppText>
      ) : (
        <Icon name="location" size={16} color="onBrand" />
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  pin: {
    width: 38,
    height: 38,
    borderRadius: radius.round,
    borderWidth: 3,
    borderColor: colors.onBrand,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.mapPin,
  },
  highlightedPin: { backgroundColor: colors.brand },
}));
