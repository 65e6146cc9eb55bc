import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { getLastEventTime, type Job } from '../../../../domain/jobs/job';
import { AppText } from '../../../components/content/AppText';
import { PlateBadge } from '../../../components/content/PlateBadge';
import { Card } from '../../../components/layout/Card';
import { Column } from '../../../components/layout/Column';
import { Row } from '../../../components/layout/Row';
import { useFormatters } from '../../../hooks/useFormatters';
import { joinDetails } from '../../../utils/joinDetails';
import { preventWrapping } from '../../../utils/preventWrapping';
import { PendingSyncLabel } from '../../Common/PendingSyncLabel';
import { JobFlags } from './JobFlags';
import { JobStatusPill } from './JobStatusPill';

interface JobCardProps {
  job: Job;
  /** The other party: the customer for a garage, and the garage for a customer. */
  partyName: string;
}

export const JobCard = memo(function JobCardContent({ job, partyName }: JobCardProps) {
  const navigation = useNavigation();
  const { formatElapsedTime } = useFormatters();

  return (
    <Card onPress={() => navigation.navigate('JobDetail', { jobId: job.id })}>
      <Row justify="space-between">
        <PlateBadge plate={job.plate} />
        <JobStatusPill status={job.status} />
      </Row>
      <Column>
        <AppText variant="subheading" numberOfLines={2}>
          {job.description}
        </AppText>
        <AppText variant="caption" color="muted">
          {joinDetails(
            job.vehicleName,
            partyName,
            preventWrapping(formatElapsedTime(getLastEventTime(job))),
          )}
        </AppText>
        <PendingSyncLabel recordId={job.id} />
      </Column>
      <JobFlags job={job} />
    </Card>
  );
});
