import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import { Observable, type ReadonlyObservable } from '../../utils/Observable';

export function observeNativeConnectivity(): ReadonlyObservable<boolean> {
  const isOnline = new Observable(true);
  NetInfo.addEventListener(state => {
    // Both fields are null until NetInfo has checked, which counts as online.
    isOnline.setValue(state.isConnected !== false && state.isInternetReachable !== false);
  });
  // The system can withhold network changes from an app in the background.
  AppState.addEventListener('change', state => {
    if (state === 'active') {
      NetInfo.refresh();
    }
  });
  return isOnline;
}
