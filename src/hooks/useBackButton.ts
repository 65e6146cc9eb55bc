import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';
import { useIsScreenFocused } from './useIsScreenFocused';

/** Lets Android's back button end a mode of the focused screen. With null, the button navigates as usual. */
export function useBackButton(onPress: (() => void) | null): void {
  const isFocused = useIsScreenFocused();

  useEffect(() => {
    if (!onPress || !isFocused || Platform.OS !== 'android') {
      return undefined;
    }
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onPress();
      return true;
    });
    return () => subscription.remove();
  }, [isFocused, onPress]);
}
