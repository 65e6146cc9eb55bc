import { addVehicle } from '../../dev/client/factories';
import { runRepair } from '../../dev/client/runRepair';
import { createFuelEntryFields } from '../../dev/client/vehicleFactories';
import { fetchGarageReviews } from '../../src/services/directory/fetchGarageReviews';
import { createId } from '../../src/utils/createId';
import { seedServerRecord } from '../support/rulesActors';
import { fetchServerRecord } from '../support/serverRecords';
import { createSecondDevice, createTestAccount, createTestRepair } from '../support/testClients';

describe('reviews', () => {
  it("average into the garage's directory entry", async () => {
    const repair = await createTestRepair('completed');
    const secondRepair = await runRepair(repair, 'completed');

    await repair.customer.runCommand('reviewJob', { jobId: repair.jobId, rating: 5, comment: '' });
    await repair.customer.runCommand('reviewJob', {
      jobId: secondRepair.jobId,
      rating: 2,
      comment: '',
    });

    expect(await fetchServerRecord('directoryEntries', repair.businessId)).toMatchObject({
      ratingAvg: 3.5,
      ratingCount: 2,
    });
  });

  it('are published without their author', async () => {
    const { customer, owner, businessId, jobId } = await createTestRepair('completed');
    await customer.runCommand('reviewJob', { jobId, rating: 4, comment: 'On time' });

    const reviews = await fetchGarageReviews(owner.account.connection, businessId, 20, null);

    expect(reviews).toMatchObject([{ rating: 4, comment: 'On time' }]);
    expect(JSON.stringify(reviews)).not.toContain(customer.account.id);
  });

  it('are paged newest first', async () => {
    const { connection } = (await createTestAccount()).account;
    const businessId = createId();
    await Promise.all(
      [1, 2, 3].map(createdAt =>
        seedServerRecord('publicReviews', {
          businessId,
          createdAt,
          rating: 5,
          comment: '',
          readScopes: [],
        }),
      ),
    );

    const firstPage = await fetchGarageReviews(connection, businessId, 2, null);
    const secondPage = await fetchGarageReviews(connection, businessId, 2, firstPage[1]);

    expect([...firstPage, ...secondPage].map(review => review.createdAt)).toEqual([3, 2, 1]);
  });
});

it('deletes, with a vehicle, the entries that only another phone has seen', async () => {
  const customer = await createTestAccount();
  const vehicleId = await addVehicle(customer);
  const secondPhone = await createSecondDevice(customer);
  const entry = createFuelEntryFields({ vehicleId });
  customer.device.isOnline.setValue(false);
  await customer.account.outbox.submitCommand('deleteVehicle', { vehicleId });
  await secondPhone.saveRecord('fuelEntries', entry);

  customer.device.isOnline.setValue(true);
  await customer.waitForOutbox();

  expect(await fetchServerRecord('fuelEntries', entry.id)).toMatchObject({ isDeleted: true });
});
