import { useTranslation } from 'react-i18next';
import type { WorkLine } from '../../../../domain/billing/pricing';
import { ListCard } from '../../../components/layout/ListCard';
import { ListRow } from '../../../components/layout/ListRow';
import { SectionTitle } from '../../../components/layout/SectionTitle';
import { useFormatters } from '../../../hooks/useFormatters';

export function WorkLinesSection({ lines }: { lines: WorkLine[] }) {
  const { t } = useTranslation();
  const { formatQuantity } = useFormatters();
  if (lines.length === 0) {
    return null;
  }
  return (
    <>
      <SectionTitle title={t('jobs.approvedWork')} />
      <ListCard>
        {lines.map(line => (
          <ListRow
            key={line.id}
            title={line.description}
            subtitle={t(`billing.kinds.${line.kind}`)}
            value={`× ${formatQuantity(line.qty)}`}
          />
        ))}
      </ListCard>
    </>
  );
}
