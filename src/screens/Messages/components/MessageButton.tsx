import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { getThreadId, type ThreadSubject } from '../../../../domain/messaging/threadSubject';
import { IconButton } from '../../../components/controls/IconButton';
import { useAccount } from '../../../hooks/useAccount';
import { useLocalQuery } from '../../../hooks/useRecords';
import { canOpenThread } from '../../../services/messaging/canOpenThread';
import { useThreadSummary } from '../hooks/useThreadSummary';

export function MessageButton({ subject }: { subject: ThreadSubject }) {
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
      accessibilityLabel={t('messages.openThread')}
      badgeCount={summary?.unreadMessages.length}
      onPress={() =>
        isGuest ? navigation.navigate('Welcome') : navigation.navigate('Thread', { subject })
      }
    />
  );
}
