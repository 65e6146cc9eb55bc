import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/content/AppText';
import { ListRow } from '../../../components/layout/ListRow';
import { useFormatters } from '../../../hooks/useFormatters';
import type { OutboxEntry } from '../../../services/outbox/outboxEntry';
import { MAX_ATTEMPT_COUNT } from '../../../services/sync/retryPolicy';
import { joinDetails } from '../../../utils/joinDetails';
import { useEntryTitle } from '../hooks/useEntryTitle';

export function PendingEntryRow({ entry, isHeld }: { entry: OutboxEntry; isHeld: boolean }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const title = useEntryTitle(entry);
  const isExhausted = entry.attemptCount >= MAX_ATTEMPT_COUNT;

  return (
    <ListRow
      icon={entry.summary?.amount === undefined ? 'time-outline' : 'cash-outline'}
      tone="neutral"
      title={title}
      subtitle={joinDetails(entry.summary?.text, formatDateTime(entry.occurredAt))}
    >
      {(isHeld || isExhausted) && (
        <AppText variant="caption" color="warning">
          {isHeld ? t('sync.held') : t('sync.exhausted', { attemptCount: entry.attemptCount })}
        </AppText>
      )}
    </ListRow>
  );
}
