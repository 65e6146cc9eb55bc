import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { isOpenJobStatus, JOB_STATUSES } from '../../../../domain/jobs/jobStatus';
import { Card } from '../../../components/layout/Card';
import type { GarageOverview } from '../../../services/jobs/loadGarageOverview';
import { IncomeFigures } from '../../Business/components/IncomeFigures';
import { JobStatusTiles } from './JobStatusTiles';

export function GarageSummaryCard({ overview }: { overview: GarageOverview }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <Card>
      <IncomeFigures
        incomeLabel={t('jobs.receivedToday')}
        incomeAmount={overview.receivedTodayAmount}
        unpaidAmount={overview.unpaidAmount}
        onPressIncome={() => navigation.navigate('Reports')}
        onPressUnpaid={() => navigation.navigate('Debtors')}
      />
      <JobStatusTiles jobs={overview.openJobs} statuses={JOB_STATUSES.filter(isOpenJobStatus)} />
    </Card>
  );
}
