import { createLineItem, createPartLine } from '../../dev/client/factories';
import { pickRandomItem } from '../../dev/generators/createRandom';
import { isBusinessOwner } from '../../domain/commands/authorization';
import { getNextJobAction } from '../../domain/jobs/getNextJobAction';
import { loadBillingRecords } from '../../src/services/jobs/loadJobRecords';
import { createId } from '../../src/utils/createId';

const MAX_OPEN_JOB_COUNT = 5;

function buildNextCommand(action, { job, quote, payments }, { partId, amount }) {
  const jobId = job.id;
  const pricing = {
    taxRatePct: 18,
    lines: [createLineItem({ unitPrice: amount }), { ...createPartLine('Pads', 2, 1000), partId }],
  };
  switch (action) {
    case 'writeQuote':
      return ['sendQuote', { ...pricing, jobId, quoteId: createId() }];
    case 'answerQuote':
      return ['approveQuote', { jobId, quoteId: quote.id, revision: quote.revision }];
    case 'writeInvoice':
      return ['sendInvoice', { ...pricing, jobId, invoiceId: createId() }];
    case 'recordPayment':
      return ['recordJobPayment', { jobId, paymentId: createId(), method: 'cash', amount }];
    case 'reviewPayment':
      return [
        'confirmPayment',
        { paymentId: payments.find(({ status }) => status === 'pending').id },
      ];
    case 'startWork':
    case 'markJobReady':
    case 'completeJob':
      return [action, { jobId }];
    default:
      return null;
  }
}

/** Returns [name, input] for something that the phone's user could do, given what that phone shows. */
export async function pickUserCommand(phone, { getRandom, garage, vehicleId, partId }) {
  const { database } = phone.account;
  const viewer = isBusinessOwner(phone.profile, garage.id) ? 'owner' : 'customer';
  const jobs = await database.queryRecords('jobs', { view: 'open' });
  const amount = 1000 * Math.ceil(getRandom() * 20);
  const roll = getRandom();

  if (viewer === 'owner' && roll < 0.2) {
    return [
      'adjustStock',
      roll < 0.12
        ? { partId, delta: 4, reason: 'received' }
        : { partId, delta: -3, reason: 'used' },
    ];
  }
  if (viewer === 'customer' && roll < 0.5 && jobs.length < MAX_OPEN_JOB_COUNT) {
    return ['requestService', { jobId: createId(), vehicleId, garage, description: 'Brakes' }];
  }
  if (viewer === 'customer' && roll > 0.97 && jobs.length > 0) {
    return ['cancelJob', { jobId: pickRandomItem(getRandom, jobs).id }];
  }

  const commands = [];
  for (const job of jobs) {
    const billing = await loadBillingRecords(database, job.id);
    commands.push(
      buildNextCommand(
        getNextJobAction(viewer, job, billing),
        { job, ...billing },
        { partId, amount },
      ),
    );
  }
  return pickRandomItem(getRandom, commands.filter(Boolean)) ?? null;
}
