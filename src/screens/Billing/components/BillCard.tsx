import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Bill } from '../../../../domain/billing/bill';
import { calculateLineTotal } from '../../../../domain/billing/calculateTotals';
import { AppText } from '../../../components/content/AppText';
import { Card } from '../../../components/layout/Card';
import { Divider } from '../../../components/layout/Divider';
import { Row } from '../../../components/layout/Row';
import { useFormatters } from '../../../hooks/useFormatters';
import { formatLinePrice } from '../../../services/jobs/documents/billText';
import { joinDetails } from '../../../utils/joinDetails';
import { BillLineRow } from './BillLineRow';
import { TotalsSummary } from './TotalsSummary';

interface BillCardProps {
  bill: Bill;
  caption: string;
  statusPill: ReactNode;
  children?: ReactNode;
}

export function BillCard({ bill, caption, statusPill, children }: BillCardProps) {
  const { t } = useTranslation();
  const formatters = useFormatters();
  return (
    <Card>
      <Row gap="sm" justify="space-between" canWrap>
        <AppText variant="label" color="muted">
          {caption}
        </AppText>
        {statusPill}
      </Row>
      {bill.lines.map(line => (
        <BillLineRow
          key={line.id}
          title={line.description}
          detail={joinDetails(t(`billing.kinds.${line.kind}`), formatLinePrice(formatters, line))}
          amountText={formatters.formatNumber(calculateLineTotal(line))}
        />
      ))}
      <Divider />
      <TotalsSummary
        totals={bill}
        taxRatePct={bill.taxRatePct}
        taxMode={bill.taxMode}
        discount={bill.discount}
      />
      {children}
    </Card>
  );
}
