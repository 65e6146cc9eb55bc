import type { JobEvent } from '../../../domain/jobs/job';
import type { MessageStatus } from '../../../domain/messaging/readReceipt';
import { findThreadMember, getOtherMembers, type Thread } from '../../../domain/messaging/thread';
import type { OrderStatus } from '../../../domain/orders/orderStatus';
import { toKigaliMoment } from '../../../domain/time/kigaliTime';
import type { DecryptedContent } from './messageCipher';

export interface MessageItem {
  type: 'message';
  id: string;
  time: number;
  content: Exclude<DecryptedContent, { type: 'keyMissing' }>;
  /** Set for another member's message in a thread of more than two. */
  senderName: string | null;
  /** null for another member's message. */
  status: MessageStatus | 'failed' | null;
}

export type ThreadNoticeItem = { id: string; time: number } & (
  | { type: 'day' | 'keyMissing' | 'joinedLater' }
  | { type: 'keyChanged'; name: string }
  | { type: 'jobEvent'; event: JobEvent['type'] }
  | { type: 'orderEvent'; status: OrderStatus }
);

export type ThreadItem = MessageItem | ThreadNoticeItem;

/** Returns the other members' key changes, and the viewer's own late arrival. */
export function getMemberNotices(thread: Thread, uid: string): ThreadNoticeItem[] {
  const joinedAt = findThreadMember(thread, uid)?.joinedAt ?? thread.createdAt;
  const notices = getOtherMembers(thread, uid).flatMap(({ id, name, keys }) =>
    keys
      .slice(1)
      .filter(key => key.addedAt > joinedAt)
      .map(({ addedAt }): ThreadNoticeItem => ({
        type: 'keyChanged',
        id: `key.${id}.${addedAt}`,
        time: addedAt,
        name,
      })),
  );
  return joinedAt > thread.createdAt
    ? [{ type: 'joinedLater', id: 'joined', time: joinedAt }, ...notices]
    : notices;
}

/**
 * Inserts notices and day separators between messages, whose order is kept. Consecutive keyMissing
 * messages become one item.
 */
export function mergeThreadItems(
  messages: ThreadItem[],
  notices: ThreadNoticeItem[],
): ThreadItem[] {
  // A message can be written before the viewer joined, and sent after.
  const getNoticeTime = ({ type, time }: ThreadNoticeItem) =>
    type === 'joinedLater' ? Math.min(time, (messages[0]?.time ?? Infinity) - 1) : time;
  let sortTime = 0;
  const entries = messages
    .filter(
      (item, index) => item.type !== 'keyMissing' || messages[index + 1]?.type !== 'keyMissing',
    )
    .map(item => {
      // A message that was written offline can follow messages with a later time.
      sortTime = Math.max(sortTime, item.time);
      return { item, sortTime };
    })
    .concat(notices.map(item => ({ item, sortTime: getNoticeTime(item) })))
    .sort((first, second) => first.sortTime - second.sortTime);

  let dayEndTime = -1;
  return entries.flatMap(({ item, sortTime: time }): ThreadItem[] => {
    if (time <= dayEndTime) {
      return [item];
    }
    dayEndTime = toKigaliMoment(time).endOf('day').valueOf();
    return [{ type: 'day', id: `day.${dayEndTime}`, time }, item];
  });
}
