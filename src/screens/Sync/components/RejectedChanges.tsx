import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { SectionTitle } from '../../../components/layout/SectionTitle';
import { useAccount } from '../../../hooks/useAccount';
import type { RunAction } from '../../../hooks/useAction';
import { useSyncStatus } from '../../../hooks/useSyncStatus';
import { translateRejection } from '../../../i18n/translateError';
import { discardChange } from '../../../services/account/discardChange';
import { getExistingJobId } from '../../../services/jobs/rejectedJobEntries';
import type { OutboxEntry } from '../../../services/outbox/outboxEntry';
import { useEntryTitle } from '../hooks/useEntryTitle';
import { RejectedChangeCard } from './RejectedChangeCard';

function RejectedEntryCard({ entry, runAction }: { entry: OutboxEntry; runAction: RunAction }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const account = useAccount();
  const title = useEntryTitle(entry);
  const jobId = getExistingJobId(entry);

  const action = jobId
    ? { label: t('sync.openJob'), onPress: () => navigation.navigate('JobDetail', { jobId }) }
    : {
        label: t('sync.applyAgain'),
        onPress: () => runAction(() => account.outbox.retryEntry(entry.id)),
      };

  return (
    entry.rejection && (
      <RejectedChangeCard
        title={title}
        subtitle={entry.summary?.text}
        reason={translateRejection(t, entry.rejection)}
        action={entry.rejection.code === 'record_deleted' ? undefined : action}
        onDiscard={() => runAction(() => discardChange(account, entry))}
      />
    )
  );
}

export function RejectedChanges({ runAction }: { runAction: RunAction }) {
  const { t } = useTranslation();
  const { outbox, files } = useAccount();
  const { rejectedEntries, rejectedUploads, corruptCount } = useSyncStatus();

  return (
    <>
      <SectionTitle title={t('sync.needsAttention')} />
      {rejectedEntries.map(entry => (
        <RejectedEntryCard key={entry.id} entry={entry} runAction={runAction} />
      ))}
      {rejectedUploads.map(upload => (
        <RejectedChangeCard
          key={upload.id}
          title={t('sync.file')}
          reason={t('errors.permission_denied')}
          onDiscard={() => runAction(() => files.discardUpload(upload.id))}
        />
      ))}
      {corruptCount > 0 && (
        <RejectedChangeCard
          title={t('sync.corruptTitle', { corruptCount })}
          reason={t('sync.corruptMessage')}
          onDiscard={() =>
            runAction(() =>
              Promise.all([
                outbox.queue.removeCorruptEntries(),
                files.uploads.removeCorruptEntries(),
              ]),
            )
          }
        />
      )}
    </>
  );
}
