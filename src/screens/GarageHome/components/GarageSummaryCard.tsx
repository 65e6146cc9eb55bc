import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { isOpenJobStatus, JOB_STATUSES } from '../../../../domain/jobs/jobStatus';
import { Stat } from '../../../components/content/Stat';
import { Touchable } from '../../../components/controls/Touchable';
import { Card } from '../../../components/layout/Card';
import { Row } from '../../../components/layout/Row';
import { sizes } from '../../../constants/theme';
import { useFormatters } from '../../../hooks/useFormatters';
import type { GarageOverview } from '../../../services/jobs/loadGarageOverview';
import { JobStatusTiles } from './JobStatusTiles';

export function GarageSummaryCard({ overview }: { overview: GarageOverview }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatMoney } = useFormatters();

  return (
    <Card>
      <Row justify="space-between" align="flex-end" canWrap>
        <Touchable style={styles.figure} onPress={() => navigation.navigate('Reports')}>
          <Stat
            size="title"
            label={t('jobs.receivedToday')}
            value={formatMoney(overview.receivedTodayAmount)}
          />
        </Touchable>
        <Touchable style={styles.figure} onPress={() => navigation.navigate('Debtors')}>
          <Stat label={t('payments.unpaid')} value={formatMoney(overview.unpaidAmount)} />
        </Touchable>
      </Row>
      <JobStatusTiles jobs={overview.openJobs} statuses={JOB_STATUSES.filter(isOpenJobStatus)} />
    </Card>
  );
}

const styles = StyleSheet.create({
  figure: { minHeight: sizes.touchTarget, justifyContent: 'flex-end' },
});
