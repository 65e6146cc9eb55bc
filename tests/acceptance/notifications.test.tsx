import { waitFor } from '@testing-library/react-native';
import { addBusiness, addVehicle } from '../../dev/client/factories';
import { runRepair } from '../../dev/client/runRepair';
import { waitUntil } from '../../dev/client/waitUntil';
import { renderApp } from '../support/renderApp';
import { fetchServerRecords } from '../support/serverRecords';
import { createTestAccount, createTestRepair } from '../support/testClients';

function createPushMessage(type) {
  return { id: type, type, parameters: {}, subjectCollection: 'jobs', subjectId: 'job' };
}

it('opens a pressed notification in the role that it concerns, and marks it read', async () => {
  const customer = await createTestAccount();
  const owner = await createTestAccount({ roles: ['customer', 'owner'] });
  const parties = {
    customer,
    owner,
    businessId: await addBusiness(owner),
    vehicleId: await addVehicle(customer),
  };
  const app = renderApp(owner);
  await app.findByRole('tab', { name: 'Find' });
  await runRepair(parties, 'requested');
  const notification = await waitUntil(() => owner.device.notifier.shownNotifications[0]);

  owner.device.notifier.pressNotification(notification);

  await app.findByRole('button', { name: 'Write quote' });
  await app.press('Back');
  expect(await app.findByRole('tab', { name: 'Jobs' })).toBeOnTheScreen();
  expect(
    await owner.account.database.queryRecords('notifications', { where: { readAt: null } }),
  ).toEqual([]);
});

it('marks the whole inbox read', async () => {
  const { customer, jobId } = await createTestRepair('quoted');
  const app = renderApp(customer);
  await app.press('Notifications');
  await app.findByText('Your quote is ready');

  await app.press('Mark all as read');

  await waitFor(() => expect(app.queryByText('1 unread')).toBeNull());
  await customer.waitForOutbox();
  expect(
    await fetchServerRecords('notifications', { subjectId: jobId, type: 'job_quoted' }),
  ).toMatchObject([{ readAt: expect.any(Number) }]);
});

it('shows no alert for a category that is switched off', async () => {
  const customer = await createTestAccount();
  const { push, notifier } = customer.device;
  const app = renderApp(customer);
  await app.press('Settings', 'tab');
  await app.press(/Notifications/);
  await app.press('Payments', 'switch');

  push.deliverMessage(createPushMessage('payment_confirmed'));
  push.deliverMessage(createPushMessage('job_ready'));

  await waitUntil(() => notifier.shownNotifications.length > 0);
  expect(notifier.shownNotifications.map(({ title }) => title)).toEqual([
    'Vehicle ready to collect',
  ]);
});
