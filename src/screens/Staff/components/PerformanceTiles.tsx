import { useTranslation } from 'react-i18next';
import type { StaffPerformance } from '../../../../domain/staff/calculatePerformance';
import { StatTile } from '../../../components/content/StatTile';
import { Row } from '../../../components/layout/Row';
import { useFormatters } from '../../../hooks/useFormatters';

export function PerformanceTiles({
  performance: { doneCount, averageHours, reworkCount },
}: {
  performance: StaffPerformance;
}) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();

  return (
    <Row gap="sm" align="stretch" canWrap>
      <StatTile label={t('staff.jobsDone')} value={formatNumber(doneCount)} />
      <StatTile
        label={t('staff.averageTime')}
        value={
          averageHours === null ? '–' : t('staff.hours', { hours: formatNumber(averageHours, 1) })
        }
      />
      <StatTile
        label={t('jobs.rework')}
        value={formatNumber(reworkCount)}
        tone={reworkCount > 0 ? 'warning' : 'neutral'}
      />
    </Row>
  );
}
