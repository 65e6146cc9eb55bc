import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { Job } from '../../../../domain/jobs/job';
import type { JobStatus } from '../../../../domain/jobs/jobStatus';
import { StatTile } from '../../../components/content/StatTile';
import { ScrollRow } from '../../../components/layout/ScrollRow';
import { JOB_STATUS_TONES } from '../../../constants/statusTones';
import { useFormatters } from '../../../hooks/useFormatters';
import { ANY_MECHANIC, filterJobsByStatus, type MechanicFilter } from '../../Jobs/filterJobs';

interface JobStatusTilesProps {
  jobs: Job[];
  statuses: JobStatus[];
  mechanicFilter?: MechanicFilter;
}

/** One count per status. A tile opens the job list with its filters. */
export function JobStatusTiles({
  jobs,
  statuses,
  mechanicFilter = ANY_MECHANIC,
}: JobStatusTilesProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatNumber } = useFormatters();

  return (
    <ScrollRow parentPadding="lg">
      {statuses.map(status => (
        <StatTile
          key={status}
          tone={JOB_STATUS_TONES[status]}
          label={t(`jobs.statuses.${status}`)}
          value={formatNumber(filterJobsByStatus(jobs, status).length)}
          onPress={() =>
            navigation.navigate('Tabs', {
              screen: 'Jobs',
              params: { filter: status, mechanicFilter },
            })
          }
        />
      ))}
    </ScrollRow>
  );
}
