import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { toKigaliMoment } from '../../../domain/time/kigaliTime';
import { AppText } from '../../components/content/AppText';
import { Gradient } from '../../components/content/Gradient';
import { Column } from '../../components/layout/Column';
import { Screen, type ScreenProps } from '../../components/screen/Screen';
import { radius, spacing } from '../../constants/theme';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useIdentity } from '../../hooks/useIdentity';
import { useSyncRefresh } from '../../hooks/useSyncRefresh';
import { NotificationBell } from '../Notifications/components/NotificationBell';
import { RejectedChangesNotice } from './RejectedChangesNotice';
import { RoleSwitcher } from './RoleSwitcher';

/** How far the first card overlaps the header. */
const CARD_OVERLAP = 44;

function getGreetingKey(timestamp: number) {
  const hour = toKigaliMoment(timestamp).hour();
  if (hour < 12) {
    return 'account.goodMorning';
  }
  return hour < 18 ? 'account.goodAfternoon' : 'account.goodEvening';
}

function GreetingHeader() {
  const { t } = useTranslation();
  const { profile, role, business } = useIdentity();
  const currentTime = useCurrentTime();
  const firstName = profile?.name.split(' ')[0] ?? t('account.guest');

  return (
    <View style={styles.header}>
      <Gradient />
      <Column flex={1}>
        <AppText color="onBrand">{t(getGreetingKey(currentTime))}</AppText>
        <AppText variant="title" color="onBrand" role="heading" numberOfLines={2}>
          {business && role !== 'mechanic' ? business.name : firstName}
        </AppText>
        <RoleSwitcher />
      </Column>
      {profile && <NotificationBell />}
    </View>
  );
}

/** Every role's Home. The first child must be a card, since it overlaps the greeting header. */
export function HomeFrame({
  errorMessage,
  children,
}: Pick<ScreenProps, 'errorMessage' | 'children'>) {
  const refreshRecords = useSyncRefresh();
  return (
    <>
      <Screen hero={<GreetingHeader />} errorMessage={errorMessage} onRefresh={refreshRecords}>
        {children}
      </Screen>
      <RejectedChangesNotice />
    </>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginBottom: -(CARD_OVERLAP + spacing.lg),
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.lg,
    paddingBottom: CARD_OVERLAP + spacing.sm,
    borderBottomLeftRadius: radius.sheet,
    borderBottomRightRadius: radius.sheet,
    overflow: 'hidden',
  },
});
