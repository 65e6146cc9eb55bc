import { createContext, useContext } from 'react';
import { lightTheme, type Theme, type Tone } from '../../constants/theme';

export const ThemeContext = createContext(lightTheme);

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

export type ContentColor = Tone | 'text' | 'muted' | 'inverse' | 'onBrand' | 'onBright' | 'rating';

export function useContentColor(color: ContentColor): string {
  const { colors, tones } = useTheme();
  switch (color) {
    case 'text':
    case 'onBrand':
    case 'onBright':
    case 'rating':
      return colors[color];
    case 'muted':
      return colors.mutedText;
    case 'inverse':
      return colors.surface;
    default:
      return tones[color].text;
  }
}
