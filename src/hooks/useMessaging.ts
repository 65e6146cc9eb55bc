import { useEffect } from 'react';
import { startMessaging } from '../services/messaging/startMessaging';
import { useAccount } from './useAccount';

/** Publishes this phone's key and acknowledges incoming messages. Mount it once. */
export function useMessaging(): void {
  const account = useAccount();

  useEffect(() => (account.isGuest ? undefined : startMessaging(account)), [account]);
}
