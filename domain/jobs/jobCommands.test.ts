import {
  createJobRecords,
  CUSTOMER,
  MECHANIC,
  OWNER,
  PRICING,
} from '../../tests/support/jobFixtures';

describe('job status', () => {
  it.each([
    ['quoted', 'startWork'],
    ['approved', 'markJobReady'],
    ['in_progress', 'completeJob'],
    ['ready', 'startWork'],
    ['completed', 'markJobReady'],
  ])('in status %s rejects %s', async (status, name) => {
    const records = await createJobRecords(status);

    await expect(records.runCommand(OWNER, name, { jobId: 'job' })).rejects.toMatchObject({
      code: 'job_transition_invalid',
    });
  });

  it('records who changed the status and when', async () => {
    const records = await createJobRecords('approved');

    await records.runCommand(MECHANIC, 'startWork', { jobId: 'job' });

    expect(records.getRecord('jobs', 'job').timeline.at(-1)).toMatchObject({
      type: 'in_progress',
      actorName: 'Eric',
      at: records.occurredAt,
    });
  });

  it('does not let the customer start work', async () => {
    const records = await createJobRecords('approved');

    await expect(records.runCommand(CUSTOMER, 'startWork', { jobId: 'job' })).rejects.toMatchObject(
      { code: 'permission_denied' },
    );
  });
});

describe('cancelJob', () => {
  it.each(['requested', 'quoted', 'approved'])('cancels a job in status %s', async status => {
    const records = await createJobRecords(status);

    await records.runCommand(CUSTOMER, 'cancelJob', { jobId: 'job' });

    expect(records.getRecord('jobs', 'job').status).toBe('cancelled');
  });

  it.each(['in_progress', 'ready', 'completed'])('is rejected in status %s', async status => {
    const records = await createJobRecords(status);

    await expect(records.runCommand(CUSTOMER, 'cancelJob', { jobId: 'job' })).rejects.toMatchObject(
      { code: 'job_already_started' },
    );
  });
});

describe('reopenJob', () => {
  const input = { ...PRICING, jobId: 'job', newJobId: 'newJob', quoteId: 'newQuote' };

  async function createReopenedJobRecords() {
    const records = await createJobRecords('approved');
    await records.runCommand(CUSTOMER, 'cancelJob', { jobId: 'job' });
    await records.runCommand(OWNER, 'reopenJob', input);
    return records;
  }

  it('needs the customer to approve again', async () => {
    const records = await createReopenedJobRecords();

    expect(records.getRecord('jobs', 'newJob').status).toBe('quoted');
  });

  it('reopens a job only once', async () => {
    const records = await createReopenedJobRecords();

    await expect(
      records.runCommand(OWNER, 'reopenJob', { ...input, newJobId: 'thirdJob' }),
    ).rejects.toMatchObject({ code: 'job_not_reopenable' });
  });

  it('credits a later payment on the cancelled job to the new job', async () => {
    const records = await createReopenedJobRecords();

    await records.runCommand(OWNER, 'recordJobPayment', {
      jobId: 'job',
      paymentId: 'payment',
      method: 'cash',
      amount: 1000,
    });

    expect(records.getRecord('payments', 'payment').jobId).toBe('newJob');
  });
});
