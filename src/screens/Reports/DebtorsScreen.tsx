import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { getDebtAgeDays, sumDebts, type JobDebt } from '../../../domain/reports/findJobDebt';
import { getKigaliDate } from '../../../domain/time/kigaliTime';
import { AppText } from '../../components/content/AppText';
import { Pill } from '../../components/content/Pill';
import { Stat } from '../../components/content/Stat';
import { IconButton } from '../../components/controls/IconButton';
import { EmptyState } from '../../components/feedback/EmptyState';
import { QueryBoundary } from '../../components/feedback/QueryBoundary';
import { Skeleton } from '../../components/feedback/Skeleton';
import { Card } from '../../components/layout/Card';
import { Column } from '../../components/layout/Column';
import { ListRow } from '../../components/layout/ListRow';
import { Row } from '../../components/layout/Row';
import { VirtualList } from '../../components/layout/VirtualList';
import { Screen } from '../../components/screen/Screen';
import type { Tone } from '../../constants/theme';
import { useAccount } from '../../hooks/useAccount';
import { useAction } from '../../hooks/useAction';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useFormatters } from '../../hooks/useFormatters';
import { shareCsv } from '../../services/export/shareExport';
import { getDebtCsvRows } from '../../services/jobs/documents/reportCsvRows';
import { joinDetails } from '../../utils/joinDetails';
import { useDocumentLocale } from '../Billing/hooks/useDocumentLocale';
import { BusinessScreen } from '../Business/components/BusinessScreen';
import { useJobDebts } from './hooks/useJobDebts';

const DUE_SOON_DAYS = 7;
const OVERDUE_DAYS = 30;

function getAgeTone(ageDays: number): Tone {
  if (ageDays > OVERDUE_DAYS) {
    return 'danger';
  }
  return ageDays > DUE_SOON_DAYS ? 'warning' : 'neutral';
}

function DebtRow({ debt, currentTime }: { debt: JobDebt; currentTime: number }) {
  const { job, invoice, dueAmount } = debt;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatNumber, formatReference } = useFormatters();
  const ageDays = getDebtAgeDays(debt, currentTime);

  return (
    <ListRow
      title={job.customerName}
      subtitle={joinDetails(
        job.plate,
        invoice ? formatReference('INV', invoice) : t('reports.notInvoiced'),
      )}
      trailing={
        <Column gap="xs" align="flex-end">
          <AppText variant="subheading">{formatNumber(dueAmount)}</AppText>
          <Pill
            tone={getAgeTone(ageDays)}
            label={ageDays === 0 ? t('common.today') : t('reports.dayCount', { count: ageDays })}
          />
        </Column>
      }
      onPress={() => navigation.navigate('JobDetail', { jobId: job.id })}
    />
  );
}

function DebtTotalsCard({ debts, currentTime }: { debts: JobDebt[]; currentTime: number }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const overdueAmount = sumDebts(
    debts.filter(debt => getDebtAgeDays(debt, currentTime) > OVERDUE_DAYS),
  );

  return (
    <Card>
      <Row justify="space-between" align="flex-end" canWrap>
        <Stat size="title" label={t('payments.unpaid')} value={formatMoney(sumDebts(debts))} />
        {overdueAmount > 0 && (
          <Stat
            color="danger"
            label={t('reports.olderThan', { days: OVERDUE_DAYS })}
            value={formatMoney(overdueAmount)}
          />
        )}
      </Row>
    </Card>
  );
}

function Debtors({ businessId }: { businessId: string }) {
  const locale = useDocumentLocale();
  const { t } = locale;
  const account = useAccount();
  const { runAction, errorMessage } = useAction();
  const currentTime = useCurrentTime();
  const query = useJobDebts(businessId);

  function exportCsv() {
    const baseName = `${t('payments.unpaid')} ${getKigaliDate(currentTime)}`;
    return runAction(() =>
      shareCsv(account, baseName, getDebtCsvRows(locale, query.data ?? [], currentTime)),
    );
  }

  return (
    <Screen
      title={t('reports.debtors')}
      isScrollable={false}
      errorMessage={errorMessage}
      actions={
        Boolean(query.data?.length) && (
          <IconButton
            icon="download-outline"
            accessibilityLabel={t('reports.exportCsv')}
            onPress={exportCsv}
          />
        )
      }
    >
      <QueryBoundary query={query} skeleton={<Skeleton shape="rows" />}>
        {debts =>
          debts.length === 0 ? (
            <EmptyState
              icon="checkmark-done"
              tone="success"
              title={t('reports.noDebtsTitle')}
              message={t('reports.noDebtsMessage')}
            />
          ) : (
            <VirtualList
              layout="rows"
              header={<DebtTotalsCard debts={debts} currentTime={currentTime} />}
              items={debts}
              renderItem={debt => <DebtRow debt={debt} currentTime={currentTime} />}
            />
          )
        }
      </QueryBoundary>
    </Screen>
  );
}

export function DebtorsScreen() {
  const { t } = useTranslation();
  return (
    <BusinessScreen title={t('reports.debtors')}>
      {business => <Debtors businessId={business.id} />}
    </BusinessScreen>
  );
}
