import { z } from 'zod';
import { messagesCollection } from '../messaging/message';
import { openThread } from '../messaging/openThread';
import { readReceiptsCollection } from '../messaging/readReceipt';
import { publicKeySchema, threadsCollection } from '../messaging/thread';
import { markNotificationsRead } from '../notifications/markNotificationsRead';

export const messagingCollections = {
  threads: threadsCollection,
  messages: messagesCollection,
  readReceipts: readReceiptsCollection,
};

export type MessagingPersonalCollectionName = 'messages' | 'readReceipts';

export const messagingCommands = { openThread, markNotificationsRead };

export const messagingCallables = {
  publishPublicKey: {
    inputSchema: z.object({ publicKey: publicKeySchema }),
    outputSchema: z.null(),
  },
};

export type MessagingErrorCode = 'message_too_long' | 'thread_membership_required';
