import { StyleSheet } from 'react-native';
import { darkTheme, lightTheme, type Theme } from '../../constants/theme';
import { useTheme } from './ThemeContext';

/** Builds a style sheet per theme, and returns the hook that selects the current one. */
export function createStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: Theme) => Styles,
): () => Styles {
  const lightStyles = StyleSheet.create(buildStyles(lightTheme));
  const darkStyles = StyleSheet.create(buildStyles(darkTheme));

  return function useStyles() {
    return useTheme().isDark ? darkStyles : lightStyles;
  };
}
