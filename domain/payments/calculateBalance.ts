import type { Payment } from './payment';

type PaymentAmount = Pick<Payment, 'status' | 'amount'>;

export interface Balance {
  paidAmount: number;
  pendingAmount: number;
  /** total minus confirmed payments, at least 0. */
  dueAmount: number;
  /** dueAmount minus pending payments, at least 0: what the payer has yet to send. */
  payableAmount: number;
  overpaidAmount: number;
}

export function sumPayments(payments: PaymentAmount[], status: Payment['status']): number {
  return payments.reduce(
    (sum, payment) => (payment.status === status ? sum + payment.amount : sum),
    0,
  );
}

export function calculateBalance(total: number, payments: PaymentAmount[]): Balance {
  const paidAmount = sumPayments(payments, 'confirmed');
  const pendingAmount = sumPayments(payments, 'pending');
  return {
    paidAmount,
    pendingAmount,
    dueAmount: Math.max(0, total - paidAmount),
    payableAmount: Math.max(0, total - paidAmount - pendingAmount),
    overpaidAmount: Math.max(0, paidAmount - total),
  };
}
