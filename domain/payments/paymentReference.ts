import { CommandError } from '../commands/CommandError';
import type { RecordReader } from '../records/RecordReader';
import type { Payment } from './payment';

/** Removes case and separators, so that two spellings of one reference compare equal. */
export function getReferenceKey(reference: string | null): string | null {
  return (
    reference
      ?.normalize('NFKC')
      .toUpperCase()
      .replace(/[^0-9A-Z]/g, '') || null
  );
}

/** Within one business, at most one confirmed payment has a given reference. */
export async function assertReferenceUnused(reader: RecordReader, payment: Payment): Promise<void> {
  const { businessId, referenceKey, status } = payment;
  if (status !== 'confirmed' || !referenceKey) {
    return;
  }
  const payments = await reader.findRecords('payments', { businessId, referenceKey, status });
  const duplicate = payments.find(candidate => candidate.id !== payment.id);
  if (duplicate) {
    throw new CommandError('payment_reference_used', {
      amount: duplicate.amount,
      date: duplicate.date,
    });
  }
}
