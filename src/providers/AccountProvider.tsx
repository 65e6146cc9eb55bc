import { QueryClientProvider } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ConnectionNoticeContext,
  type ConnectionNotice,
} from '../components/feedback/ConnectionBanner';
import { AccountContext } from '../hooks/useAccount';
import { useAccountQueryClient } from '../hooks/useAccountQueryClient';
import { useIsOnline } from '../hooks/useIsOnline';
import { useObservable } from '../hooks/useObservable';
import { Account } from '../services/account/Account';

/** A download of fewer records finishes before a progress notice could be read. */
const MIN_NOTICEABLE_RECORD_COUNT = 200;

function useConnectionNotice(account: Account): ConnectionNotice | null {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { phase, downloadedCount } = useObservable(account.sync.downloadStatus);

  if (!isOnline) {
    return { icon: 'cloud-offline-outline', message: t('sync.offlineNotice') };
  }
  if (phase === 'downloading' && downloadedCount >= MIN_NOTICEABLE_RECORD_COUNT) {
    return {
      icon: 'cloud-download-outline',
      message: t('sync.downloadProgress', { downloadedCount }),
    };
  }
  return null;
}

export function AccountProvider({ account, children }: { account: Account; children: ReactNode }) {
  const queryClient = useAccountQueryClient(account);
  const connectionNotice = useConnectionNotice(account);

  return (
    <AccountContext value={account}>
      <QueryClientProvider client={queryClient}>
        <ConnectionNoticeContext value={connectionNotice}>{children}</ConnectionNoticeContext>
      </QueryClientProvider>
    </AccountContext>
  );
}
