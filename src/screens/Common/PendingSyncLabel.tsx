import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { IconCaption } from '../../components/content/IconCaption';
import { useAccount } from '../../hooks/useAccount';
import { useIsPendingSync } from '../../hooks/useIsPendingSync';
import { useObservable } from '../../hooks/useObservable';

/** Marks a record whose change is saved on the phone only. Online, the change leaves too soon to show. */
export const PendingSyncLabel = memo(function PendingSyncLabelContent({
  recordId,
}: {
  recordId: string;
}) {
  const { t } = useTranslation();
  const isPending = useIsPendingSync(recordId);
  const { phase } = useObservable(useAccount().sync.downloadStatus);

  if (!isPending || phase === 'upToDate') {
    return null;
  }
  return <IconCaption icon="time-outline" text={t('sync.savedOnPhone')} />;
});
