import { useAccount } from '../../../hooks/useAccount';
import { useRecords } from '../../../hooks/useRecords';

export function useHasOpenOffer(): boolean {
  const { sync } = useAccount();
  const { data: offers = [] } = useRecords('offers', { view: 'unanswered' });
  return offers.some(
    ({ status, expiresAt }) => status === 'open' && expiresAt > sync.estimateServerTime(),
  );
}
