import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../hooks/useAccount';
import { DriverTrackerContext } from '../hooks/useDriverTracker';
import { useIdentity } from '../hooks/useIdentity';
import { useSession } from '../hooks/useServices';
import { DriverTracker } from '../services/delivery/DriverTracker';

/** Keeps a driver's tracker running in every role's screens, until the session ends. */
export function DriverTrackerProvider({ children }: { children: ReactNode }) {
  const { i18n } = useTranslation();
  const account = useAccount();
  const session = useSession();
  const isDriver = useIdentity().profile?.roles.includes('driver');
  const [tracker] = useState(
    () =>
      new DriverTracker(account, () => ({
        title: i18n.t('delivery.serviceTitle'),
        body: i18n.t('delivery.serviceBody'),
      })),
  );

  useEffect(() => {
    if (!isDriver) {
      return;
    }
    tracker.start();
    // The state changes before the token is discarded, so the presence can still be withdrawn.
    const unsubscribe = session.state.subscribe(() => tracker.stop());
    return () => {
      unsubscribe();
      tracker.stop();
    };
  }, [isDriver, session, tracker]);

  return <DriverTrackerContext value={tracker}>{children}</DriverTrackerContext>;
}
