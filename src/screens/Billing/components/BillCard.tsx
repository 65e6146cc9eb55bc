import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Bill } from '../../../../domain/billing/bill';
import { calculateLineTotal } from '../../../../domain/billing/calculateTotals';
import { AppText } from '../../../components/content/AppText';
import { Card } from '../../../components/layout/Card';
import { Column } from '../../../components/layout/Column';
import { Divider } from '../../../components/layout/Divider';
import { Row } from '../../../components/layout/Row';
import { useFormatters } from '../../../hooks/useFormatters';
import { joinDetails } from '../../../utils/joinDetails';
import { TotalsSummary } from './TotalsSummary';

interface BillCardProps {
  bill: Bill;
  caption: string;
  statusPill: ReactNode;
  children?: ReactNode;
}

export function BillCard({ bill, caption, statusPill, children }: BillCardProps) {
  const { t } = useTranslation();
  const { formatNumber, formatQuantity } = useFormatters();
  return (
    <Card>
      <Row gap="sm" justify="space-between" canWrap>
        <AppText variant="label" color="muted">
          {caption}
        </AppText>
        {statusPill}
      </Row>
      {bill.lines.map(line => (
        <Row key={line.id}>
          <Column flex={1}>
            <AppText variant="bodyStrong">{line.description}</AppText>
            <AppText variant="caption" color="muted">
              {joinDetails(
                t(`billing.kinds.${line.kind}`),
                `${formatQuantity(line.qty)} × ${formatNumber(line.unitPrice)}`,
              )}
            </AppText>
          </Column>
          <AppText variant="bodyStrong">{formatNumber(calculateLineTotal(line))}</AppText>
        </Row>
      ))}
      <Divider />
      <TotalsSummary totals={bill} taxRatePct={bill.taxRatePct} />
      {children}
    </Card>
  );
}
