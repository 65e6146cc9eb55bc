import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/content/AppText';
import { Icon, type IconName } from '../../../components/content/Icon';
import { Pill } from '../../../components/content/Pill';
import { spacing, type Tone } from '../../../constants/theme';
import { useFormatters } from '../../../hooks/useFormatters';
import type { ThreadNoticeItem } from '../../../services/messaging/threadItems';
import { joinDetails } from '../../../utils/joinDetails';

export function ThreadNote({ icon, text }: { icon: IconName; text: string }) {
  return (
    <View style={styles.notice}>
      <AppText variant="caption" color="muted" align="center">
        <Icon name={icon} size={13} color="muted" />{' '}
        <AppText variant="caption" color="muted">
          {text}
        </AppText>
      </AppText>
    </View>
  );
}

function ThreadPill({ label, tone }: { label: string; tone: Tone }) {
  return (
    <View style={styles.notice}>
      <Pill label={label} tone={tone} />
    </View>
  );
}

export function ThreadNotice({ item }: { item: ThreadNoticeItem }) {
  const { t } = useTranslation();
  const { formatDay } = useFormatters();

  switch (item.type) {
    case 'day':
      return <ThreadPill tone="neutral" label={formatDay(item.time)} />;
    case 'jobEvent':
      return <ThreadPill tone="violet" label={t(`jobs.events.${item.event}`)} />;
    case 'orderEvent':
      return (
        <ThreadPill
          tone="violet"
          label={joinDetails(t('messages.order'), t(`orders.statuses.${item.status}`))}
        />
      );
    case 'keyChanged':
      return <ThreadNote icon="key-outline" text={t('messages.keyChanged', { name: item.name })} />;
    case 'keyMissing':
      return <ThreadNote icon="phone-portrait-outline" text={t('messages.keyMissing')} />;
    case 'joinedLater':
      return <ThreadNote icon="person-add-outline" text={t('messages.joinedLater')} />;
  }
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    justifyContent: 'center',
    paddingVertical: spacing.xs + 2,
    paddingHorizontal: spacing.md,
  },
});
