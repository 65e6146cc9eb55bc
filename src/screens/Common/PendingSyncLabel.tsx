import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/content/AppText';
import { Icon } from '../../components/content/Icon';
import { Row } from '../../components/layout/Row';
import { useAccount } from '../../hooks/useAccount';
import { useIsPendingSync } from '../../hooks/useIsPendingSync';
import { useObservable } from '../../hooks/useObservable';

/** Marks a record whose change is saved on the phone only. Online, the change leaves too soon to show. */
export function PendingSyncLabel({ recordId }: { recordId: string }) {
  const { t } = useTranslation();
  const isPending = useIsPendingSync(recordId);
  const { phase } = useObservable(useAccount().sync.downloadStatus);

  if (!isPending || phase === 'upToDate') {
    return null;
  }
  return (
    <Row gap="xs">
      <Icon name="time-outline" size={14} color="muted" />
      <AppText variant="caption" color="muted">
        {t('sync.savedOnPhone')}
      </AppText>
    </Row>
  );
}
