import { useCallback } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import type { StoreState } from '../redux/createAppStore';
import { preferencesSlice, type Preferences } from '../redux/preferencesSlice';

export function usePreferences() {
  const dispatch = useDispatch();
  const preferences: Preferences = useSelector((state: StoreState) => state.preferences);
  const updatePreferences = useCallback(
    (changes: Partial<Preferences>) => {
      dispatch(preferencesSlice.actions.updatePreferences(changes));
    },
    [dispatch],
  );

  return { preferences, updatePreferences };
}
