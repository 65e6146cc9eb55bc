import { useNavigation } from '@react-navigation/native';
import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getMessageTime } from '../../../../domain/messaging/message';
import { getThreadContact } from '../../../../domain/messaging/thread';
import { getKigaliDate } from '../../../../domain/time/kigaliTime';
import { AppText } from '../../../components/content/AppText';
import { Avatar } from '../../../components/content/Avatar';
import { CountBadge } from '../../../components/content/CountBadge';
import { Touchable } from '../../../components/controls/Touchable';
import { Column } from '../../../components/layout/Column';
import { Row } from '../../../components/layout/Row';
import { spacing } from '../../../constants/theme';
import { useAccount } from '../../../hooks/useAccount';
import { useCurrentTime } from '../../../hooks/useCurrentTime';
import { useFormatters } from '../../../hooks/useFormatters';
import { useLocalQuery } from '../../../hooks/useRecords';
import type { ThreadSummary } from '../../../services/messaging/loadThreadSummaries';
import type { DecryptedContent } from '../../../services/messaging/messageCipher';

function getPreviewText(t: TFunction, content: DecryptedContent | undefined): string {
  if (!content) {
    return '…';
  }
  return content.type === 'text' ? content.text : t(`messages.previews.${content.type}`);
}

export function ThreadRow({ summary }: { summary: ThreadSummary }) {
  const { thread, lastMessage, unreadMessages } = summary;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id, messenger } = useAccount();
  const { formatDay, formatTime } = useFormatters();
  const { data: content } = useLocalQuery(
    ['messageContent', lastMessage.id, thread.version],
    [],
    () => messenger.readMessage(lastMessage, thread),
  );
  const name = getThreadContact(thread, id).name || t('messages.untitled');
  const time = getMessageTime(lastMessage);
  const isToday = getKigaliDate(useCurrentTime()) === getKigaliDate(time);
  const isUnread = unreadMessages.length > 0;
  const text = getPreviewText(t, content);

  return (
    <Touchable
      style={styles.row}
      onPress={() => navigation.navigate('Thread', { subject: thread.subject })}
    >
      <Avatar name={name} tone={id === thread.customerId ? 'brand' : 'info'} />
      <Column flex={1}>
        <Row gap="sm">
          <AppText variant="subheading" numberOfLines={1} style={styles.text}>
            {name}
          </AppText>
          <AppText variant="caption" color={isUnread ? 'brand' : 'muted'}>
            {isToday ? formatTime(time) : formatDay(time)}
          </AppText>
        </Row>
        {Boolean(thread.topic) && (
          <AppText variant="caption" color="muted" numberOfLines={1}>
            {thread.topic}
          </AppText>
        )}
        <Row gap="sm">
          <AppText
            variant={isUnread ? 'bodyStrong' : 'body'}
            color={isUnread ? 'text' : 'muted'}
            numberOfLines={1}
            style={styles.text}
          >
            {lastMessage.ownerId === id ? `${t('messages.ownPrefix')} ${text}` : text}
          </AppText>
          {isUnread && (
            <View style={styles.badge}>
              <CountBadge count={unreadMessages.length} />
            </View>
          )}
        </Row>
      </Column>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.md },
  text: { flex: 1 },
  badge: { width: spacing.xxl, height: spacing.lg, marginRight: 2 },
});
