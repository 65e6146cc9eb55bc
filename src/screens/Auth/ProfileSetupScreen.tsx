import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/controls/IconButton';
import { EmptyState } from '../../components/feedback/EmptyState';
import { Skeleton } from '../../components/feedback/Skeleton';
import { Screen } from '../../components/screen/Screen';
import { useAccount } from '../../hooks/useAccount';
import { useObservable } from '../../hooks/useObservable';
import { useSession } from '../../hooks/useServices';
import { ProfileSetupForm } from './components/ProfileSetupForm';

/** Shown while a signed-in account has no local profile: it is still downloading, or does not exist. */
export function ProfileSetupScreen() {
  const { t } = useTranslation();
  const session = useSession();
  const { sync } = useAccount();
  const { phase } = useObservable(sync.downloadStatus);
  // Latched, so that losing the network does not unmount the form and its input.
  const [isProfileMissing, setIsProfileMissing] = useState(false);
  if (phase === 'profileMissing' && !isProfileMissing) {
    setIsProfileMissing(true);
  }

  const signOutButton = (
    <IconButton
      icon="log-out-outline"
      accessibilityLabel={t('account.signOut')}
      onPress={() => session.signOut()}
    />
  );
  if (isProfileMissing) {
    return <ProfileSetupForm headerActions={signOutButton} />;
  }
  return (
    <Screen title={t('account.loadingAccount')} actions={signOutButton}>
      {phase === 'failed' || phase === 'stopped' ? (
        <EmptyState
          icon="cloud-offline-outline"
          tone="neutral"
          title={t('common.needsNetworkTitle')}
          message={t('common.needsNetworkMessage')}
          action={{ label: t('common.retry'), onPress: () => sync.restartTransfers() }}
        />
      ) : (
        <Skeleton />
      )}
    </Screen>
  );
}
