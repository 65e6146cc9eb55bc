import { createServiceRecordFields } from '../../dev/client/vehicleFactories';
import { waitUntil } from '../../dev/client/waitUntil';
import { renderApp } from '../support/renderApp';
import { createTestRepair } from '../support/testClients';

it("shares the history, with the garage's invoice in its total, as a PDF", async () => {
  const { customer, vehicleId } = await createTestRepair('completed');
  await customer.saveRecord(
    'serviceRecords',
    createServiceRecordFields({ vehicleId, cost: 45_000 }),
  );
  const app = renderApp(customer);
  await app.press(/Toyota RAV4/);
  await app.findByText('RWF 68,600');

  await app.press('Share PDF');

  expect(await waitUntil(() => customer.device.sharing.sharedFiles[0])).toEqual({
    path: expect.stringMatching(/Vehicle-history-RAD-482-K\.pdf$/),
    mimeType: 'application/pdf',
  });
});
