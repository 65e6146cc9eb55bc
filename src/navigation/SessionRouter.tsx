import { useEffect } from 'react';
import { useObservable } from '../hooks/useObservable';
import { useSession } from '../hooks/useServices';
import { AccountProvider } from '../providers/AccountProvider';
import { LaunchView } from '../screens/Common/LaunchView';
import { AccountRouter } from './AccountRouter';
import { authRoutes } from './accountRoutes';
import { RootStack } from './RootStack';

/** Selects the navigator for the session's state. */
export function SessionRouter() {
  const session = useSession();
  const state = useObservable(session.state);

  useEffect(() => {
    session.restoreSession();
    return () => {
      session.close();
    };
  }, [session]);

  switch (state.status) {
    case 'restoring':
      return <LaunchView />;
    case 'failed':
      return <LaunchView error={state.error} onRetry={() => session.restoreSession()} />;
    case 'signedOut':
      return <RootStack>{authRoutes}</RootStack>;
    case 'active':
      return (
        <AccountProvider key={state.account.id} account={state.account}>
          <AccountRouter />
        </AccountProvider>
      );
  }
}
