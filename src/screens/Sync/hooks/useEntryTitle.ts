import { useTranslation } from 'react-i18next';
import type { PersonalCollectionName } from '../../../../domain/registry/collections';
import { useFormatters } from '../../../hooks/useFormatters';
import type { OutboxEntry } from '../../../services/outbox/outboxEntry';

export function useEntryTitle(entry: OutboxEntry): string {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const action =
    entry.type === 'command'
      ? t(`changes.${entry.name}`)
      : t(`sync.operations.${entry.op}`, {
          subject: t(`changes.${entry.write.collection as PersonalCollectionName}`),
        });
  const amount = entry.summary?.amount;

  return amount === undefined ? action : `${action}, ${formatMoney(amount)}`;
}
