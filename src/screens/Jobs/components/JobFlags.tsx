import { useTranslation } from 'react-i18next';
import type { Job } from '../../../../domain/jobs/job';
import { isOpenJobStatus } from '../../../../domain/jobs/jobStatus';
import { getKigaliDate } from '../../../../domain/time/kigaliTime';
import type { IconName } from '../../../components/content/Icon';
import { Pill } from '../../../components/content/Pill';
import { Row } from '../../../components/layout/Row';
import type { Tone } from '../../../constants/theme';
import { useCurrentTime } from '../../../hooks/useCurrentTime';
import { useFormatters } from '../../../hooks/useFormatters';

function FlagPills({ job }: { job: Job }) {
  const { t } = useTranslation();
  const { formatDate, formatDateTime } = useFormatters();
  const currentTime = useCurrentTime();
  const isUnfinished = isOpenJobStatus(job.status) && job.status !== 'ready';

  const flags: { label: string; tone: Tone; icon: IconName }[] = [];
  if (isUnfinished && job.promisedAt !== null) {
    const isLate = job.promisedAt < currentTime;
    const label = t(isLate ? 'jobs.late' : 'jobs.readyBy', {
      time: formatDateTime(job.promisedAt),
    });
    flags.push({ label, tone: isLate ? 'danger' : 'neutral', icon: 'time-outline' });
  }
  if (job.status === 'requested' && job.preferredDate) {
    const label = t('jobs.preferredDate', { date: formatDate(job.preferredDate) });
    flags.push({ label, tone: 'info', icon: 'calendar-outline' });
  }
  if (isUnfinished && job.isWaitingForParts) {
    flags.push({ label: t('jobs.waitingForParts'), tone: 'warning', icon: 'cube-outline' });
  }
  if (job.reworkOfJobId) {
    flags.push({ label: t('jobs.rework'), tone: 'violet', icon: 'repeat' });
  }
  if (job.warrantyEndsOn && job.warrantyEndsOn >= getKigaliDate(currentTime)) {
    const label = t('jobs.warrantyUntil', { date: formatDate(job.warrantyEndsOn) });
    flags.push({ label, tone: 'success', icon: 'shield-checkmark-outline' });
  }

  return (
    flags.length > 0 && (
      <Row gap="xs" canWrap>
        {flags.map(flag => (
          <Pill key={flag.icon} {...flag} />
        ))}
      </Row>
    )
  );
}

/** Pills for the promised and preferred dates, the wait for parts, rework and the warranty. */
export function JobFlags({ job }: { job: Job }) {
  // Most cards in a list have no flag, and then need no timer or formatters.
  const hasFlag =
    job.promisedAt !== null ||
    job.preferredDate !== null ||
    job.isWaitingForParts ||
    job.reworkOfJobId !== null ||
    job.warrantyEndsOn !== null;
  return hasFlag && <FlagPills job={job} />;
}
