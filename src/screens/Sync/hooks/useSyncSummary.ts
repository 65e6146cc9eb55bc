import { useTranslation } from 'react-i18next';
import type { IconName } from '../../../components/content/Icon';
import type { Tone } from '../../../constants/theme';
import { useAccount } from '../../../hooks/useAccount';
import { useObservable } from '../../../hooks/useObservable';
import { useSyncStatus } from '../../../hooks/useSyncStatus';

interface SyncSummary {
  icon: IconName;
  tone: Tone;
  title: string;
}

export function useSyncSummary(): SyncSummary {
  const { t } = useTranslation();
  const { pendingCount, rejectedCount } = useSyncStatus();
  const { phase } = useObservable(useAccount().sync.downloadStatus);

  if (pendingCount > 0) {
    return {
      icon: 'cloud-upload-outline',
      tone: 'warning',
      title: t('sync.pendingCount', { count: pendingCount }),
    };
  }
  if (rejectedCount > 0) {
    return {
      icon: 'git-compare-outline',
      tone: 'danger',
      title: t('sync.rejectedCount', { count: rejectedCount }),
    };
  }
  if (phase === 'upToDate') {
    return { icon: 'cloud-done-outline', tone: 'success', title: t('sync.upToDate') };
  }
  if (phase === 'connecting' || phase === 'downloading') {
    return { icon: 'cloud-download-outline', tone: 'info', title: t('sync.checking') };
  }
  return { icon: 'cloud-offline-outline', tone: 'neutral', title: t('sync.notConnected') };
}
