import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Business } from '../../../domain/business/business';
import { sumDebts } from '../../../domain/reports/findJobDebt';
import { REPORT_UNITS, type ReportUnit } from '../../../domain/reports/reportPeriod';
import { getKigaliDate } from '../../../domain/time/kigaliTime';
import { IconButton } from '../../components/controls/IconButton';
import { SegmentedControl } from '../../components/controls/SegmentedControl';
import { QueryBoundary } from '../../components/feedback/QueryBoundary';
import { ListCard } from '../../components/layout/ListCard';
import { ListRow } from '../../components/layout/ListRow';
import { Screen } from '../../components/screen/Screen';
import { useAccount } from '../../hooks/useAccount';
import { useAction } from '../../hooks/useAction';
import { useFormatters } from '../../hooks/useFormatters';
import { shareCsv } from '../../services/export/shareExport';
import { getRevenueCsvRows } from '../../services/jobs/documents/reportCsvRows';
import { joinDetails } from '../../utils/joinDetails';
import { useDocumentLocale } from '../Billing/hooks/useDocumentLocale';
import { BusinessScreen } from '../Business/components/BusinessScreen';
import { PeriodStepper } from './components/PeriodStepper';
import { RevenueSummary } from './components/RevenueSummary';
import { useJobDebts } from './hooks/useJobDebts';
import { useRevenueReport, type RevenueReportData } from './hooks/useRevenueReport';

function DebtorsLink({ businessId }: { businessId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatMoney } = useFormatters();
  const { data: debts } = useJobDebts(businessId);

  return (
    <ListCard>
      <ListRow
        icon="hourglass-outline"
        tone="warning"
        title={t('reports.debtors')}
        subtitle={
          debts &&
          joinDetails(formatMoney(sumDebts(debts)), t('jobs.jobCount', { count: debts.length }))
        }
        onPress={() => navigation.navigate('Debtors')}
      />
    </ListCard>
  );
}

function RevenueReport({ business }: { business: Business }) {
  const locale = useDocumentLocale();
  const { t } = locale;
  const account = useAccount();
  const { runAction, errorMessage } = useAction();
  const [{ unit, offset }, setSelection] = useState<{ unit: ReportUnit; offset: number }>({
    unit: 'day',
    offset: 0,
  });
  const query = useRevenueReport(business.id, unit, offset);
  const report = query.data;

  function exportCsv({ period, entries }: RevenueReportData) {
    const baseName = [
      t('payments.title'),
      getKigaliDate(period.start),
      getKigaliDate(period.end - 1),
    ].join(' ');
    return runAction(() => shareCsv(account, baseName, getRevenueCsvRows(locale, entries)));
  }

  return (
    <Screen
      title={t('reports.title')}
      subtitle={business.name}
      errorMessage={errorMessage}
      actions={
        report &&
        report.total > 0 && (
          <IconButton
            icon="download-outline"
            accessibilityLabel={t('reports.exportCsv')}
            onPress={() => exportCsv(report)}
          />
        )
      }
    >
      <DebtorsLink businessId={business.id} />
      <SegmentedControl
        options={REPORT_UNITS.map(value => ({ value, label: t(`reports.units.${value}`) }))}
        value={unit}
        onChange={value => setSelection({ unit: value, offset: 0 })}
      />
      <PeriodStepper
        periodUnit={unit}
        offset={offset}
        maxOffset={0}
        onChange={value => setSelection({ unit, offset: value })}
      />
      <QueryBoundary query={query}>
        {data => <RevenueSummary report={data} unit={unit} />}
      </QueryBoundary>
    </Screen>
  );
}

export function ReportsScreen() {
  const { t } = useTranslation();
  return (
    <BusinessScreen title={t('reports.title')}>
      {business => <RevenueReport business={business} />}
    </BusinessScreen>
  );
}
