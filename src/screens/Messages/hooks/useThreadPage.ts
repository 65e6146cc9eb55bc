import { useEffect, useRef } from 'react';
import { getThreadId, type ThreadSubject } from '../../../../domain/messaging/threadSubject';
import { useAccount } from '../../../hooks/useAccount';
import { useIsScreenFocused } from '../../../hooks/useIsScreenFocused';
import { useNewId } from '../../../hooks/useNewId';
import { useObservable } from '../../../hooks/useObservable';
import { useLocalQuery } from '../../../hooks/useRecords';
import { usePlatform } from '../../../hooks/useServices';
import { loadThreadPage } from '../../../services/messaging/loadThreadPage';
import { THREAD_COLLECTIONS } from '../../../services/messaging/loadThreadSummaries';

const PAGE_SIZE = 16;

/** Loads the thread's latest messages, and marks them read while the thread is on screen. */
export function useThreadPage(subject: ThreadSubject) {
  const account = useAccount();
  const { messenger } = account;
  const { isForeground, notifier, reportError } = usePlatform();
  const threadId = getThreadId(subject, account.id);
  // Discarding a rejected message changes no collection, so each visit reads the thread again.
  const mountId = useNewId();
  // The count is not in the query key, because a new key would unmount the list while it scrolls.
  const messageCountRef = useRef(PAGE_SIZE);
  const query = useLocalQuery(
    ['threadPage', threadId, mountId],
    [...THREAD_COLLECTIONS, 'jobs', 'orders'],
    () => loadThreadPage(account, subject, messageCountRef.current),
  );

  const isFocused = useIsScreenFocused();
  const isVisible = useObservable(isForeground) && isFocused;
  const isMember = query.data?.thread.memberIds.includes(account.id) ?? false;
  const lastReceivedAt = query.data?.lastReceivedAt ?? 0;

  useEffect(() => {
    if (!isVisible) {
      return undefined;
    }
    messenger.visibleThreadId = threadId;
    notifier.cancelNotifications([threadId]).catch(reportError);
    return () => {
      messenger.visibleThreadId = null;
    };
  }, [isVisible, messenger, notifier, reportError, threadId]);

  useEffect(() => {
    if (isVisible && isMember) {
      messenger.saveReceipt(threadId, 'read', lastReceivedAt).catch(reportError);
    }
  }, [isMember, isVisible, lastReceivedAt, messenger, reportError, threadId]);

  function loadOlderMessages(): void {
    if (query.data?.hasOlderMessages) {
      messageCountRef.current = query.data.items.length + PAGE_SIZE;
      query.refetch();
    }
  }

  return { query, isMember, loadOlderMessages };
}
