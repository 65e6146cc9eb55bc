import { findHeldEntries } from '../services/outbox/findHeldEntries';
import { useAccount } from './useAccount';
import { useObservable } from './useObservable';

export function useSyncStatus() {
  const { outbox, files } = useAccount();
  const entries = useObservable(outbox.queue.entries);
  const corruptKeys = useObservable(outbox.queue.corruptKeys);
  const corruptUploadKeys = useObservable(files.uploads.corruptKeys);
  const corruptCount = corruptKeys.length + corruptUploadKeys.length;
  const uploads = useObservable(files.uploads.entries).filter(upload => upload.parent);

  const pendingEntries = entries.filter(entry => !entry.rejection);
  const rejectedEntries = entries.filter(entry => entry.rejection);
  const pendingUploads = uploads.filter(upload => !upload.isRejected);
  const rejectedUploads = uploads.filter(upload => upload.isRejected);

  return {
    pendingEntries,
    rejectedEntries,
    heldEntries: findHeldEntries(entries),
    pendingUploads,
    rejectedUploads,
    corruptCount,
    pendingCount: pendingEntries.length + pendingUploads.length,
    rejectedCount: rejectedEntries.length + rejectedUploads.length + corruptCount,
  };
}
