import type { Tone } from '../../../constants/theme';

export type ThreadSubject = { jobId: string } | { orderId: string } | { businessId: string };

export function MessageButton(_props: { subject: ThreadSubject; tone?: Tone | 'onBrand' }) {
  return null;
}
