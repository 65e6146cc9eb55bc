import type { WorkLine } from '../../../../domain/billing/pricing';

export function PartAvailabilityPill(_props: { partId: string; lines: WorkLine[] }) {
  return null;
}
