import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/feedback/Banner';
import { useAccount } from '../../../hooks/useAccount';
import { useObservable } from '../../../hooks/useObservable';
import { translateRejection } from '../../../i18n/translateError';

/** Explains a change to the order that the server rejected. */
export function OrderConflictBanner({ orderId }: { orderId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const rejectedEntry = useObservable(useAccount().outbox.queue.entries)
    .filter(entry => entry.type === 'command')
    .find(entry => entry.rejection && entry.input.orderId === orderId);

  if (!rejectedEntry?.rejection) {
    return null;
  }
  return (
    <Banner
      tone="danger"
      icon="git-compare-outline"
      title={t('orders.notApplied', { changeName: t(`changes.${rejectedEntry.name}`) })}
      message={translateRejection(t, rejectedEntry.rejection)}
      action={{ label: t('sync.review'), onPress: () => navigation.navigate('SyncStatus') }}
    />
  );
}
