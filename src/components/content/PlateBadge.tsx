import { memo } from 'react';
import { View } from 'react-native';
import { createStyles } from '../theme/createStyles';
import { AppText } from './AppText';

export const PlateBadge = memo(function PlateBadgeContent({ plate }: { plate: string }) {
  const styles = useStyles();
  return (
    <View style={styles.plate}>
      <AppText variant="label" color="onBright" numberOfLines={1} style={styles.text}>
        {plate}
      </AppText>
    </View>
  );
});

const useStyles = createStyles(({ colors }) => ({
  plate: {
    maxWidth: 160,
    paddingHorizontal: 6,
    paddingVertical: 1,
    borderRadius: 6,
    borderWidth: 1,
    borderColor: colors.onBright,
    backgroundColor: colors.plate,
  },
  text: { fontWeight: '700', letterSpacing: 0.5 },
}));
