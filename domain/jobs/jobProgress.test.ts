import { createGarageRecords, expectRejection } from '../../tests/support/garageFixtures';
import { MECHANIC, OWNER } from '../../tests/support/jobFixtures';

const getJob = records => records.getRecord('jobs', 'job');

it('adds a progress update to the timeline', async () => {
  const records = await createGarageRecords('in_progress');

  await records.runCommand(MECHANIC, 'postJobUpdate', { jobId: 'job', note: 'Pads are off' });

  expect(getJob(records).timeline.at(-1)).toMatchObject({ type: 'progress', note: 'Pads are off' });
});

it('keeps edits of different fields by two people', async () => {
  const records = await createGarageRecords('requested');

  await records.runCommand(MECHANIC, 'updateJobDetails', { jobId: 'job', odometerKm: 128_450 });
  await records.runCommand(OWNER, 'updateJobDetails', { jobId: 'job', promisedAt: 5000 });

  expect(getJob(records)).toMatchObject({ odometerKm: 128_450, promisedAt: 5000 });
});

it('stops waiting for parts when the job is ready', async () => {
  const records = await createGarageRecords('in_progress');
  await records.runCommand(MECHANIC, 'setWaitingForParts', {
    jobId: 'job',
    isWaitingForParts: true,
  });

  await records.runCommand(MECHANIC, 'markJobReady', { jobId: 'job' });

  expect(getJob(records).isWaitingForParts).toBe(false);
});

describe('changeJobPhotos', () => {
  const input = { jobId: 'job', field: 'handoverPhotoIds' };

  it('rejects an eleventh photo', async () => {
    const records = await createGarageRecords('ready');
    await records.runCommand(OWNER, 'changeJobPhotos', { ...input, addedIds: [...'0123456789'] });

    await expectRejection(
      records.runCommand(OWNER, 'changeJobPhotos', { ...input, addedIds: ['a'] }),
      'job_photo_limit',
    );
  });

  it('removes no photo from a completed job', async () => {
    const records = await createGarageRecords('completed');

    await expectRejection(
      records.runCommand(OWNER, 'changeJobPhotos', { ...input, removedIds: ['a'] }),
      'job_transition_invalid',
    );
  });
});

describe('the mechanic', () => {
  it.each([
    [OWNER, 'assignMechanic'],
    [MECHANIC, 'startWork'],
  ])('is recorded with staff id and uid (case %#)', async (actor, name) => {
    const records = await createGarageRecords('approved');

    await records.runCommand(actor, name, { jobId: 'job', staffId: 'eric' });

    expect(getJob(records)).toMatchObject({ mechanicId: 'eric', mechanicProfileId: 'mechanic' });
  });
});

describe('completeJob', () => {
  it('counts as a service by default', async () => {
    expect(getJob(await createGarageRecords('completed')).countsAsService).toBe(true);
  });

  it('can be marked as no service', async () => {
    const records = await createGarageRecords('ready');

    await records.runCommand(OWNER, 'completeJob', { jobId: 'job', countsAsService: false });

    expect(getJob(records).countsAsService).toBe(false);
  });

  it('dates the warranty from the Kigali day of completion', async () => {
    const records = await createGarageRecords('ready');
    records.occurredAt = Date.parse('2027-01-09T00:30:00+02:00');

    await records.runCommand(OWNER, 'completeJob', { jobId: 'job', warrantyMonths: 3 });

    expect(getJob(records).warrantyEndsOn).toBe('2027-04-09');
  });
});

describe('createReworkJob', () => {
  const input = { jobId: 'job', newJobId: 'rework', description: 'Still squeals' };

  it('links a new job to the completed one and its mechanic', async () => {
    const records = await createGarageRecords('completed');

    await records.runCommand(OWNER, 'createReworkJob', input);

    expect(records.getRecord('jobs', 'rework')).toMatchObject({
      status: 'requested',
      reworkOfJobId: 'job',
      reworkMechanicId: 'owner',
    });
  });

  it('needs a completed job', async () => {
    const records = await createGarageRecords('ready');

    await expectRejection(
      records.runCommand(OWNER, 'createReworkJob', input),
      'rework_needs_completed_job',
    );
  });
});
