import NetInfo from '@react-native-community/netinfo';
import { Observable, type ReadonlyObservable } from '../../utils/Observable';

export function observeNativeConnectivity(): ReadonlyObservable<boolean> {
  const isOnline = new Observable(true);
  NetInfo.addEventListener(state => {
    // Both fields are null until NetInfo has checked, which counts as online.
    isOnline.setValue(state.isConnected !== false && state.isInternetReachable !== false);
  });
  return isOnline;
}
