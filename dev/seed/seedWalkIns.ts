import { calculateTotals } from '../../domain/billing/calculateTotals';
import { getChecklist, type ChecklistKey } from '../../domain/inspections/checklists';
import type { InspectionItem } from '../../domain/inspections/inspection';
import { MS_PER_DAY, MS_PER_HOUR, toKigaliMoment } from '../../domain/time/kigaliTime';
import { createI18n } from '../../src/i18n/createI18n';
import { createId } from '../../src/utils/createId';
import { createSamplePhoto } from './createSamplePhoto';
import type { SeedContext } from './SeedContext';
import type { SeedStaffIds } from './seedGarageStaff';
import {
  COMPLETED_WALK_INS,
  OPEN_WALK_IN,
  SAMPLE_SERVICES,
  type WalkInSample,
} from './walkInSamples';

interface WalkInContext extends SeedContext {
  businessId: string;
  staffIds: SeedStaffIds;
}

/** Queues a walk-in's commands up to in_progress. */
async function startWalkIn(
  { clients, businessId, staffIds }: WalkInContext,
  { party, service, mechanic }: Pick<WalkInSample, 'party' | 'service' | 'mechanic'>,
  intake: { description: string; odometerKm?: number; promisedAt?: number },
) {
  const { outbox } = clients.owner.account;
  const [jobId, quoteId] = [createId(), createId()];
  const pricing = { lines: SAMPLE_SERVICES[service], taxRatePct: 18 };

  await outbox.submitCommand('createWalkInJob', { ...party, ...intake, jobId, businessId });
  await outbox.submitCommand('sendQuote', { ...pricing, jobId, quoteId });
  await outbox.submitCommand('approveQuote', { jobId, quoteId, revision: 1, channel: 'phone' });
  await outbox.submitCommand('assignMechanic', { jobId, staffId: staffIds[mechanic] });
  await outbox.submitCommand('startWork', { jobId });
  return { jobId, pricing };
}

async function seedCompletedWalkIn(context: WalkInContext, sample: WalkInSample) {
  const { owner } = context.clients;
  const { outbox } = owner.account;
  const { ageDays, method } = sample;

  context.setClockAge(ageDays * MS_PER_DAY + (1.5 + (ageDays % 3) / 2) * MS_PER_HOUR);
  const { jobId, pricing } = await startWalkIn(context, sample, { description: sample.service });
  context.setClockAge(ageDays * MS_PER_DAY);
  await outbox.submitCommand('markJobReady', { jobId });
  await outbox.submitCommand('sendInvoice', { ...pricing, jobId, invoiceId: createId() });
  await outbox.submitCommand('recordJobPayment', {
    jobId,
    paymentId: createId(),
    method,
    amount: sample.paidAmount ?? calculateTotals(pricing).total,
    reference: method === 'cash' ? null : String(18_273_640_000 + ageDays),
  });
  await owner.runCommand('completeJob', { jobId, warrantyMonths: 3 });
}

async function seedInspectedWalkIn(context: WalkInContext) {
  const { owner, mechanic } = context.clients;
  const { t } = createI18n('en');

  context.setClockAge(2 * MS_PER_HOUR);
  const { jobId } = await startWalkIn(context, OPEN_WALK_IN, {
    description: 'Brakes grind when stopping',
    odometerKm: 241_380,
    promisedAt: toKigaliMoment(Date.now()).startOf('day').add(1, 'day').hour(12).valueOf(),
  });
  await owner.waitForOutbox();
  await mechanic.waitForRecord('jobs', jobId, { status: 'in_progress' });

  const importPhoto = (variant: number) =>
    mechanic.account.files.importFile(createSamplePhoto(variant));
  const findings: Partial<Record<ChecklistKey, Partial<InspectionItem>>> = {
    rear_brakes: {
      result: 'fail',
      note: '2 mm left, inner pad scored',
      photoIds: [await importPhoto(0), await importPhoto(1)],
    },
    brake_fluid: { result: 'attention', note: 'Dark. Change it at the next service.' },
    tyres: { result: 'attention', note: '3 mm on the front pair' },
  };
  const items = getChecklist('car').map(item => ({
    ...item,
    label: t(`inspections.items.${item.id}`),
    result: 'ok' as const,
    note: '',
    photoIds: [],
    ...findings[item.id],
  }));
  context.setClockAge(MS_PER_HOUR);
  await mechanic.runCommand('signInspection', { jobId, inspectionId: createId(), items });
  await mechanic.runCommand('postJobUpdate', {
    jobId,
    note: 'The old front pads are off. The discs are fine.',
  });
}

export async function seedWalkIns(context: WalkInContext): Promise<void> {
  const { businessId } = context;
  for (const [name, lines] of Object.entries(SAMPLE_SERVICES)) {
    await context.clients.owner.runCommand('saveService', {
      id: createId(),
      businessId,
      name,
      lines,
    });
  }
  for (const sample of COMPLETED_WALK_INS) {
    await seedCompletedWalkIn(context, sample);
  }
  await seedInspectedWalkIn(context);
}
