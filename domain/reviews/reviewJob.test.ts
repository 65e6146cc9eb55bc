import { createActor, createJobRecords, CUSTOMER } from '../../tests/support/jobFixtures';

const review = { jobId: 'job', rating: 4, comment: '' };

it('rejects a second review of one job', async () => {
  const records = await createJobRecords('completed');
  await records.runCommand(CUSTOMER, 'reviewJob', review);

  await expect(records.runCommand(CUSTOMER, 'reviewJob', review)).rejects.toMatchObject({
    code: 'review_exists',
  });
});

it('rejects a review before completion', async () => {
  const records = await createJobRecords('ready');

  await expect(records.runCommand(CUSTOMER, 'reviewJob', review)).rejects.toMatchObject({
    code: 'review_job_incomplete',
  });
});

it('rejects a customer who belongs to the garage', async () => {
  const records = await createJobRecords('completed');
  const staffCustomer = createActor(CUSTOMER.id, CUSTOMER.name, ['staff:garage']);

  await expect(records.runCommand(staffCustomer, 'reviewJob', review)).rejects.toMatchObject({
    code: 'review_own_garage',
  });
});

it.each([0, 6, 4.5])('rejects rating %d', async rating => {
  const records = await createJobRecords('completed');

  await expect(
    records.runCommand(CUSTOMER, 'reviewJob', { ...review, rating }),
  ).rejects.toMatchObject({ code: 'invalid_input' });
});
