import { createContext, useContext, useEffect, useState, type ReactNode } from 'react';
import { AccessibilityInfo, useColorScheme } from 'react-native';
import { darkTheme, lightTheme } from '../../constants/theme';
import { ThemeContext } from './ThemeContext';

const ReducedMotionContext = createContext(false);

export function useReducedMotion(): boolean {
  return useContext(ReducedMotionContext);
}

interface ThemeProviderProps {
  mode: 'system' | 'light' | 'dark';
  children: ReactNode;
}

export function ThemeProvider({ mode, children }: ThemeProviderProps) {
  const systemScheme = useColorScheme();
  const [isMotionReduced, setIsMotionReduced] = useState(false);
  const scheme = mode === 'system' ? systemScheme : mode;

  useEffect(() => {
    AccessibilityInfo.isReduceMotionEnabled().then(setIsMotionReduced);
    const subscription = AccessibilityInfo.addEventListener(
      'reduceMotionChanged',
      setIsMotionReduced,
    );
    return () => subscription.remove();
  }, []);

  return (
    <ThemeContext value={scheme === 'dark' ? darkTheme : lightTheme}>
      <ReducedMotionContext value={isMotionReduced}>{children}</ReducedMotionContext>
    </ThemeContext>
  );
}
