import { useTranslation } from 'react-i18next';
import type { WorkLine } from '../../../../domain/billing/pricing';
import { calculatePartNeed } from '../../../../domain/stock/jobPartNeeds';
import { Pill } from '../../../components/content/Pill';
import { useRecord } from '../../../hooks/useRecords';

interface PartAvailabilityPillProps {
  partId: string;
  /** Every line of the quote or sale. Those of partId are summed. */
  lines: Pick<WorkLine, 'partId' | 'qty'>[];
}

export function PartAvailabilityPill({ partId, lines }: PartAvailabilityPillProps) {
  const { t } = useTranslation();
  const { data: part } = useRecord('parts', partId);

  if (!part || part.isArchived) {
    return null;
  }
  if (part.qty === 0) {
    return <Pill tone="danger" icon="warning-outline" label={t('stock.outOfStock')} />;
  }
  if (calculatePartNeed(part, lines).shortfallQty > 0) {
    return (
      <Pill
        tone="warning"
        icon="warning-outline"
        label={t('stock.onlyQtyInStock', { qty: part.qty })}
      />
    );
  }
  return <Pill tone="success" label={t('stock.qtyInStock', { qty: part.qty })} />;
}
