import { addVehicle } from '../../dev/client/factories';
import { createAlertFields } from '../../dev/client/vehicleFactories';
import { MS_PER_DAY } from '../../domain/time/kigaliTime';
import { renderApp } from '../support/renderApp';
import { createTestAccount } from '../support/testClients';

it('clears an overdue service when the owner records one', async () => {
  const customer = await createTestAccount();
  await addVehicle(customer, { createdAt: Date.now() - 400 * MS_PER_DAY });
  const app = renderApp(customer);
  await app.press(/Service is due now/);

  await app.press(/Record a service/);
  await app.fill('Work done', 'Oil change');
  await app.press('Save');

  expect(await app.findByText('Nothing needs attention')).toBeOnTheScreen();
});

it('lists a fault code until the owner marks it fixed', async () => {
  const customer = await createTestAccount();
  const fault = { kind: 'fault_code', code: 'P0133', description: 'Oxygen sensor responds slowly' };
  await customer.saveRecord(
    'healthAlerts',
    createAlertFields({ ...fault, vehicleId: await addVehicle(customer) }),
  );
  const app = renderApp(customer);
  await app.press(/P0133 · Oxygen sensor responds slowly/);

  await app.press('Fixed');
  await app.press('Remove alert');

  expect(await app.findByText('Nothing needs attention')).toBeOnTheScreen();
});
