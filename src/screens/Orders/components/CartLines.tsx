import { useTranslation } from 'react-i18next';
import type { OrderLine } from '../../../../domain/orders/order';
import { AppText } from '../../../components/content/AppText';
import { Pill } from '../../../components/content/Pill';
import { IconButton } from '../../../components/controls/IconButton';
import { ListCard } from '../../../components/layout/ListCard';
import { ListRow } from '../../../components/layout/ListRow';
import { Row } from '../../../components/layout/Row';
import { joinDetails } from '../../../utils/joinDetails';
import { SaleLineEditor } from '../../Stock/components/SaleLineEditor';

export function CartLines({
  lines,
  onChange,
}: {
  lines: OrderLine[];
  onChange(line: OrderLine): void;
}) {
  const { t } = useTranslation();

  return (
    <ListCard>
      {lines.map(line =>
        line.isUnavailable ? (
          <ListRow
            key={line.partId}
            title={line.name}
            trailing={
              <IconButton
                icon="trash-outline"
                tone="neutral"
                accessibilityLabel={t('common.remove')}
                onPress={() => onChange({ ...line, qty: 0 })}
              />
            }
          >
            <Row>
              <Pill tone="danger" label={t('orders.noLongerSold')} />
            </Row>
          </ListRow>
        ) : (
          <SaleLineEditor key={line.partId} line={line} onChange={onChange}>
            {line.previousUnitPrice === null ? (
              <AppText variant="caption" color="muted">
                {joinDetails(line.brand, line.sku)}
              </AppText>
            ) : (
              <Pill
                tone="warning"
                label={t('orders.previousPrice', { amount: line.previousUnitPrice })}
              />
            )}
          </SaleLineEditor>
        ),
      )}
    </ListCard>
  );
}
