import { useTranslation } from 'react-i18next';
import { isLowStock } from '../../../../domain/stock/part';
import type { PartWithCost } from '../../../../domain/stock/planPartImport';
import { Pill } from '../../../components/content/Pill';
import { Stat } from '../../../components/content/Stat';
import { Card } from '../../../components/layout/Card';
import { Divider } from '../../../components/layout/Divider';
import { Row } from '../../../components/layout/Row';
import { useFormatters } from '../../../hooks/useFormatters';
import { PendingSyncLabel } from '../../Common/PendingSyncLabel';

export function PartLevelCard({ part }: { part: PartWithCost }) {
  const { t } = useTranslation();
  const { formatMoney, formatNumber } = useFormatters();

  return (
    <Card>
      <Row justify="space-between" canWrap>
        <Stat size="display" label={t('stock.inStock')} value={formatNumber(part.qty)} />
        {isLowStock(part) && (
          <Pill
            tone={part.qty === 0 ? 'danger' : 'warning'}
            label={t(part.qty === 0 ? 'stock.outOfStock' : 'stock.lowStock')}
          />
        )}
        <Stat
          align="right"
          label={t('stock.fields.reorderLevel')}
          value={formatNumber(part.reorderLevel)}
        />
      </Row>
      <PendingSyncLabel recordId={part.id} />
      <Divider />
      <Row justify="space-between" canWrap>
        <Stat label={t('stock.fields.price')} value={formatMoney(part.price)} />
        {part.cost !== null && (
          <Stat align="right" label={t('stock.fields.cost')} value={formatMoney(part.cost)} />
        )}
      </Row>
    </Card>
  );
}
