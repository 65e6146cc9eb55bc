import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { sumPayments } from '../../../../domain/payments/calculateBalance';
import { Button } from '../../../components/controls/Button';
import { Banner } from '../../../components/feedback/Banner';
import { useAccount } from '../../../hooks/useAccount';
import type { RunAction } from '../../../hooks/useAction';
import { useJobViewer } from '../../../hooks/useJobViewer';
import { useObservable } from '../../../hooks/useObservable';
import { translateRejection } from '../../../i18n/translateError';
import type { JobRecords } from '../../../services/jobs/loadJobRecords';
import {
  findRejectedJobEntries,
  getReopenedPricing,
} from '../../../services/jobs/rejectedJobEntries';
import { reopenCancelledJob } from '../../../services/jobs/reopenCancelledJob';

interface JobConflictBannerProps {
  details: JobRecords;
  runAction: RunAction;
}

/** Explains changes that the server rejected, and offers to reopen a cancelled job that has work or money on it. */
export function JobConflictBanner({
  details: { job, quotes, payments },
  runAction,
}: JobConflictBannerProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const account = useAccount();
  const viewer = useJobViewer(job);
  const rejectedEntries = findRejectedJobEntries(
    useObservable(account.outbox.queue.entries),
    job.id,
  );
  const rejection = rejectedEntries[0]?.rejection;
  const pricing = getReopenedPricing(quotes, rejectedEntries);
  const openJob = (jobId: string) => navigation.navigate('JobDetail', { jobId });

  const { reopenedAsJobId } = job;
  if (reopenedAsJobId && !rejection) {
    return (
      <Banner
        tone="info"
        icon="repeat"
        message={t('jobs.reopenedMessage')}
        action={{ label: t('sync.openJob'), onPress: () => openJob(reopenedAsJobId) }}
      />
    );
  }

  const reopenButton = viewer === 'owner' &&
    job.status === 'cancelled' &&
    !reopenedAsJobId &&
    pricing && (
      <Button
        label={t('changes.reopenJob')}
        onPress={() =>
          runAction(async () => openJob(await reopenCancelledJob(account, job.id, pricing)))
        }
      />
    );

  if (rejection) {
    const changeNames = rejectedEntries.map(entry => t(`changes.${entry.name}`)).join(', ');
    return (
      <Banner
        tone="danger"
        icon="git-compare-outline"
        title={translateRejection(t, rejection)}
        message={t('jobs.notApplied', { changeNames })}
      >
        {reopenButton}
        <Button
          variant="secondary"
          label={t('jobs.reviewChanges')}
          onPress={() => navigation.navigate('SyncStatus')}
        />
      </Banner>
    );
  }
  const paidAmount = sumPayments(payments, 'confirmed');
  if (reopenButton && paidAmount > 0) {
    return (
      <Banner
        tone="warning"
        icon="cash-outline"
        message={t('jobs.cancelledWithPayment', { amount: paidAmount })}
      >
        {reopenButton}
      </Banner>
    );
  }
  return null;
}
