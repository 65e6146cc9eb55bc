import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { getThreadId, type ThreadSubject } from '../../../../domain/messaging/threadSubject';
import { IconButton } from '../../../components/controls/IconButton';
import type { Tone } from '../../../constants/theme';
import { useAccount } from '../../../hooks/useAccount';
import { useLocalQuery } from '../../../hooks/useRecords';
import { LocalDatabase } from '../../../services/cache/LocalDatabase';
import { useThreadSummary } from '../hooks/useThreadSummary';

/** False when local data shows that uid is not a member, or would be the only one. */
async function canOpenThread(
  database: LocalDatabase,
  subject: ThreadSubject,
  uid: string,
): Promise<boolean> {
  if ('orderId' in subject) {
    return (await database.findRecord('orders', subject.orderId))?.status !== 'draft';
  }
  if ('businessId' in subject) {
    return (await database.findRecord('businesses', subject.businessId))?.ownerId !== uid;
  }
  const job = await database.findRecord('jobs', subject.jobId);
  const business = job && (await database.findRecord('businesses', job.businessId));
  const partyIds = [job?.customerId, job?.mechanicProfileId];
  return business?.ownerId === uid ? partyIds.some(id => id && id !== uid) : partyIds.includes(uid);
}

export function MessageButton({
  subject,
  tone,
}: {
  subject: ThreadSubject;
  tone?: Tone | 'onBrand';
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id, isGuest } = useAccount();
  const threadId = getThreadId(subject, id);
  const summary = useThreadSummary(threadId).data;
  const { data: isAvailable } = useLocalQuery(
    ['canOpenThread', threadId],
    ['jobs', 'orders', 'businesses'],
    database => canOpenThread(database, subject, id),
  );

  if (!isAvailable) {
    return null;
  }
  return (
    <IconButton
      icon="chatbubble-outline"
      tone={tone}
      accessibilityLabel={t('messages.openThread')}
      badgeCount={summary?.unreadMessages.length}
      onPress={() =>
        isGuest ? navigation.navigate('Welcome') : navigation.navigate('Thread', { subject })
      }
    />
  );
}
