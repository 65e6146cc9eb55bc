import { calculateTotals } from '../../domain/billing/calculateTotals';
import type { LineItem } from '../../domain/billing/pricing';
import { createId } from '../../src/utils/createId';
import { createLineItem, createPartLine } from './factories';
import { HeadlessClient } from './HeadlessClient';
import { waitUntil } from './waitUntil';

const REPAIR_STAGES = [
  'requested',
  'quoted',
  'approved',
  'in_progress',
  'ready',
  'invoiced',
  'paid',
  'completed',
] as const;
export type RepairStage = (typeof REPAIR_STAGES)[number];

export interface RepairOptions {
  customer: HeadlessClient;
  owner: HeadlessClient;
  businessId: string;
  vehicleId: string;
  description?: string;
  /** Default: labour 10,000 and parts 2 × 5,000, which total 23,600 with tax. */
  lines?: LineItem[];
  /** Called before each stage. The seed moves the clocks here. */
  onStage?(stageIndex: number): void;
}

/** Takes a new job through the real commands, up to and including lastStage. */
export async function runRepair(options: RepairOptions, lastStage: RepairStage) {
  const { customer, owner, businessId, vehicleId, description = 'Front brake pads' } = options;
  const [jobId, quoteId, invoiceId] = [createId(), createId(), createId()];
  const pricing = {
    lines: options.lines ?? [createLineItem(), createPartLine('Brake pad set', 2, 5000)],
    taxRatePct: 18,
  };
  const garage = await owner.waitForRecord('businesses', businessId);

  const steps: Record<RepairStage, () => Promise<void>> = {
    requested: () =>
      customer.runCommand('requestService', { jobId, vehicleId, description, garage }),
    quoted: () => owner.runCommand('sendQuote', { jobId, quoteId, ...pricing }),
    approved: async () => {
      await customer.waitForRecord('quotes', quoteId);
      await customer.runCommand('approveQuote', { jobId, quoteId, revision: 1 });
    },
    in_progress: () => owner.runCommand('startWork', { jobId }),
    ready: () => owner.runCommand('markJobReady', { jobId }),
    invoiced: () => owner.runCommand('sendInvoice', { jobId, invoiceId, ...pricing }),
    paid: () =>
      owner.runCommand('recordJobPayment', {
        jobId,
        paymentId: createId(),
        method: 'cash',
        amount: calculateTotals(pricing).total,
      }),
    completed: () => owner.runCommand('completeJob', { jobId }),
  };

  for (const [stageIndex, stage] of REPAIR_STAGES.slice(
    0,
    REPAIR_STAGES.indexOf(lastStage) + 1,
  ).entries()) {
    options.onStage?.(stageIndex);
    await steps[stage]();
    await waitUntil(async () => {
      const [customerJob, ownerJob] = await Promise.all(
        [customer, owner].map(client => client.account.database.findRecord('jobs', jobId)),
      );
      return customerJob?.version === ownerJob?.version;
    });
  }
  return { jobId, quoteId, invoiceId, pricing };
}
