import { AppState } from 'react-native';
import { Observable, type ReadonlyObservable } from '../../utils/Observable';

export function observeNativeAppState(): ReadonlyObservable<boolean> {
  const isForeground = new Observable(AppState.currentState !== 'background');
  AppState.addEventListener('change', state => isForeground.setValue(state !== 'background'));
  return isForeground;
}
