import { useSyncExternalStore } from 'react';
import { hasPredictedRecord } from '../services/outbox/predictionLayer';
import { useAccount } from './useAccount';

/** True while the Outbox holds an unsent change to the record. */
export function useIsPendingSync(recordId: string): boolean {
  const { entries } = useAccount().outbox.queue;
  return useSyncExternalStore(entries.subscribe, () =>
    entries.getValue().some(entry => !entry.rejection && hasPredictedRecord(entry, recordId)),
  );
}
