import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import {
  getMemberKey,
  getOtherMembers,
  getThreadContact,
  type Thread,
} from '../../../domain/messaging/thread';
import { IconButton } from '../../components/controls/IconButton';
import { Banner } from '../../components/feedback/Banner';
import { QueryScreen } from '../../components/screen/QueryScreen';
import { Screen } from '../../components/screen/Screen';
import { spacing } from '../../constants/theme';
import { useAccount } from '../../hooks/useAccount';
import type { RouteProps } from '../../navigation/routes';
import type { ThreadItem } from '../../services/messaging/threadItems';
import { KeyTakeoverBanner } from './components/KeyTakeoverBanner';
import { MessageBubble } from './components/MessageBubble';
import { MessageComposer } from './components/MessageComposer';
import { ThreadDetailsSheet } from './components/ThreadDetailsSheet';
import { ThreadNote, ThreadNotice } from './components/ThreadNotice';
import { useThreadPage } from './hooks/useThreadPage';

function renderItem({ item }: { item: ThreadItem }) {
  return item.type === 'message' ? <MessageBubble {...item} /> : <ThreadNotice item={item} />;
}

function ThreadFooter({ thread, isMember }: { thread: Thread; isMember: boolean }) {
  const { t } = useTranslation();
  const keylessMember = getOtherMembers(thread, useAccount().id).find(
    member => !getMemberKey(member),
  );

  if (!isMember) {
    return (
      <Banner
        tone="neutral"
        icon="lock-closed-outline"
        message={t('errors.thread_membership_required')}
      />
    );
  }
  return (
    <>
      <KeyTakeoverBanner />
      {keylessMember && (
        <Banner
          tone="warning"
          icon="key-outline"
          title={keylessMember.name}
          message={t('messages.noKey')}
        />
      )}
      <MessageComposer subject={thread.subject} />
    </>
  );
}

export function ThreadScreen({ route }: RouteProps<'Thread'>) {
  const { subject } = route.params;
  const { t } = useTranslation();
  const { id } = useAccount();
  const { query, isMember, loadOlderMessages } = useThreadPage(subject);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <QueryScreen title={t('messages.untitled')} query={query}>
      {({ thread, items, hasOlderMessages }) => {
        const { name } = getThreadContact(thread, id);
        return (
          <Screen
            title={name || t('messages.untitled')}
            subtitle={thread.topic}
            isScrollable={false}
            hasPadding={false}
            footer={<ThreadFooter thread={thread} isMember={isMember} />}
            actions={
              isMember && (
                <IconButton
                  icon="ellipsis-horizontal"
                  accessibilityLabel={t('messages.details')}
                  onPress={() => setIsSheetOpen(true)}
                />
              )
            }
          >
            <FlatList
              inverted
              data={items}
              renderItem={renderItem}
              onEndReached={loadOlderMessages}
              onEndReachedThreshold={0.5}
              keyboardShouldPersistTaps="handled"
              keyboardDismissMode="on-drag"
              contentContainerStyle={styles.list}
              ListFooterComponent={
                hasOlderMessages ? null : (
                  <ThreadNote icon="lock-closed" text={t('messages.encryptionNote')} />
                )
              }
            />
            {isSheetOpen && (
              <ThreadDetailsSheet thread={thread} onClose={() => setIsSheetOpen(false)} />
            )}
          </Screen>
        );
      }}
    </QueryScreen>
  );
}

const styles = StyleSheet.create({
  list: {
    flexGrow: 1,
    justifyContent: 'flex-end',
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.sm,
  },
});
