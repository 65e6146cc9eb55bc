import { StyleSheet, View } from 'react-native';
import { lightTheme, radius } from '../../constants/theme';
import { ThemeContext } from '../theme/ThemeContext';
import { Icon } from './Icon';

export function AppLogo() {
  return (
    <View style={styles.tile}>
      {/* The tile is white in both themes. */}
      <ThemeContext value={lightTheme}>
        <Icon name="build" size={42} color="brand" />
      </ThemeContext>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 72,
    height: 72,
    borderRadius: radius.card,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: lightTheme.colors.surface,
  },
});
