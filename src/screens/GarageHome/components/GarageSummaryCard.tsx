import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { isOpenJobStatus, JOB_STATUSES } from '../../../../domain/jobs/jobStatus';
import { Stat } from '../../../components/content/Stat';
import { StatTile } from '../../../components/content/StatTile';
import { Card } from '../../../components/layout/Card';
import { Row } from '../../../components/layout/Row';
import { ScrollRow } from '../../../components/layout/ScrollRow';
import { JOB_STATUS_TONES } from '../../../constants/statusTones';
import { useFormatters } from '../../../hooks/useFormatters';
import { useIdentity } from '../../../hooks/useIdentity';
import { filterJobsByStatus } from '../../Jobs/filterJobs';
import type { GarageOverview } from '../hooks/useGarageOverview';

export function GarageSummaryCard({ overview }: { overview: GarageOverview }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatMoney, formatNumber } = useFormatters();
  const { role } = useIdentity();

  return (
    <Card>
      {role === 'owner' && (
        <Row justify="space-between" align="flex-end" canWrap>
          <Stat
            size="title"
            label={t('jobs.receivedToday')}
            value={formatMoney(overview.receivedTodayAmount)}
          />
          <Stat
            align="right"
            label={t('payments.unpaid')}
            value={formatMoney(overview.unpaidAmount)}
          />
        </Row>
      )}
      <ScrollRow parentPadding="lg">
        {JOB_STATUSES.filter(isOpenJobStatus).map(status => (
          <StatTile
            key={status}
            tone={JOB_STATUS_TONES[status]}
            label={t(`jobs.statuses.${status}`)}
            value={formatNumber(filterJobsByStatus(overview.openJobs, status).length)}
            onPress={() =>
              navigation.navigate('Tabs', { screen: 'Jobs', params: { filter: status } })
            }
          />
        ))}
      </ScrollRow>
    </Card>
  );
}
