import { useSyncExternalStore } from 'react';
import type { ReadonlyObservable } from '../utils/Observable';

export function useObservable<Value>(observable: ReadonlyObservable<Value>): Value {
  return useSyncExternalStore(observable.subscribe, observable.getValue);
}
