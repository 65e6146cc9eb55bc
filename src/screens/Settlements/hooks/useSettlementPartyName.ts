import type { Settlement } from '../../../../domain/earnings/settlement';
import { useIdentity } from '../../../hooks/useIdentity';

/** Returns the name of the other party: the driver for the retailer, and the retailer for the driver. */
export function useSettlementPartyName({
  retailerId,
  retailerName,
  driverName,
}: Settlement): string {
  return useIdentity().business?.id === retailerId ? driverName : retailerName;
}
