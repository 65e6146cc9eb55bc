import { useTranslation } from 'react-i18next';
import { PAYMENT_METHODS } from '../../../../domain/payments/payment';
import type { ReportUnit } from '../../../../domain/reports/reportPeriod';
import { REVENUE_KINDS } from '../../../../domain/reports/revenue';
import { ColumnChart } from '../../../components/charts/ColumnChart';
import { AppText } from '../../../components/content/AppText';
import { Stat } from '../../../components/content/Stat';
import { Card } from '../../../components/layout/Card';
import { useFormatters } from '../../../hooks/useFormatters';
import { joinDetails } from '../../../utils/joinDetails';
import type { RevenueReportData } from '../hooks/useRevenueReport';
import { BreakdownSection } from './BreakdownSection';

const COLUMN_LABEL_PATTERNS: Record<ReportUnit, string> = { day: 'D', week: 'D/M', month: 'MMM' };

export function RevenueSummary({ report, unit }: { report: RevenueReportData; unit: ReportUnit }) {
  const { total, entries, columns, selectedIndex, amountsByMethod, amountsByKind } = report;
  const { t } = useTranslation();
  const { formatMoney, formatPattern, formatQuantity } = useFormatters();

  function formatAxisAmount(exactAmount: number): string {
    const amount = Number(exactAmount.toPrecision(3));
    if (amount >= 1_000_000) {
      return t('reports.millions', { value: formatQuantity(amount / 1_000_000) });
    }
    return amount >= 1000
      ? t('reports.thousands', { value: formatQuantity(amount / 1000) })
      : formatQuantity(amount);
  }

  return (
    <>
      <Card>
        <Stat
          size="display"
          label={joinDetails(
            t('reports.moneyReceived'),
            t('reports.paymentCount', { count: entries.length }),
          )}
          value={formatMoney(total)}
        />
        {columns.some(column => column.amount > 0) && (
          <ColumnChart
            points={columns.map(({ start, amount }) => ({
              label: formatPattern(start, COLUMN_LABEL_PATTERNS[unit]),
              value: amount,
            }))}
            highlightedIndex={selectedIndex}
            formatValue={formatAxisAmount}
            accessibilityLabel={t('reports.chartLabel', {
              amount: total,
              maximum: Math.max(...columns.map(column => column.amount)),
            })}
          />
        )}
        {total === 0 && <AppText color="muted">{t('reports.noRevenue')}</AppText>}
      </Card>
      {total > 0 && (
        <>
          <BreakdownSection
            title={t('reports.byMethod')}
            total={total}
            rows={PAYMENT_METHODS.map(method => ({
              label: t(`payments.methods.${method}`),
              amount: amountsByMethod[method],
            }))}
          />
          <BreakdownSection
            title={t('reports.byKind')}
            total={total}
            rows={REVENUE_KINDS.map(kind => ({
              label: t(`reports.kinds.${kind}`),
              amount: amountsByKind[kind],
            }))}
          />
          <AppText variant="caption" color="muted">
            {t('reports.allocationHint')}
          </AppText>
        </>
      )}
    </>
  );
}
