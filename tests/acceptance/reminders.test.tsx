import { waitFor } from '@testing-library/react-native';
import { createVehicleFields } from '../../dev/client/factories';
import { waitUntil } from '../../dev/client/waitUntil';
import { renderApp } from '../support/renderApp';
import { createTestClient } from '../support/testClients';

async function createGuestWithVehicle() {
  const guest = createTestClient();
  await guest.session.continueAsGuest();
  await guest.account.outbox.saveRecord('vehicles', createVehicleFields({ createdAt: Date.now() }));
  return guest;
}

function waitForReminder({ device }) {
  return waitUntil(() => [...device.notifier.scheduledNotifications.values()][0]);
}

it('opens the subject of the notification that launched the app', async () => {
  const guest = await createGuestWithVehicle();
  const firstLaunch = renderApp(guest);
  const reminder = await waitForReminder(guest);
  firstLaunch.unmount();
  await guest.restart();

  guest.device.notifier.pressNotification(reminder);
  const app = renderApp(guest);

  expect(await app.findByRole('radio', { name: 'Health', checked: true })).toBeOnTheScreen();
});

describe('the reminders switch', () => {
  let app;
  let guest;
  let reminder;

  beforeEach(async () => {
    guest = await createGuestWithVehicle();
    app = renderApp(guest);
    reminder = await waitForReminder(guest);
    await app.press('Settings', 'tab');
    await app.press(/Notifications/);
  });

  it('cancels the scheduled reminders when turned off', async () => {
    await app.press('Service and document reminders', 'switch');

    await waitFor(() => expect(guest.device.notifier.scheduledNotifications.size).toBe(0));
  });

  it('schedules them again when turned back on', async () => {
    await app.press('Service and document reminders', 'switch');
    await waitUntil(() => guest.device.notifier.scheduledNotifications.size === 0);

    await app.press('Service and document reminders', 'switch');

    expect(await waitForReminder(guest)).toEqual(reminder);
  });
});
