import { act } from '@testing-library/react-native';
import { addVehicle } from '../../dev/client/factories';
import { renderApp } from '../support/renderApp';
import { createTestAccount } from '../support/testClients';

async function createLockedAccount(promptResults = []) {
  const client = await createTestAccount();
  await client.session.lock.setEnabled(true, {});
  await client.session.close();
  client.device.biometrics.queuedResults.push(...promptResults);
  return client;
}

async function returnFromBackground(client, absenceMs) {
  client.device.biometrics.queuedResults.push('failed');
  client.device.isForeground.setValue(false);
  client.device.clock.offsetMs += absenceMs;
  await act(async () => client.device.isForeground.setValue(true));
}

it('check 11: three failed prompts lead to full sign-in', async () => {
  const app = renderApp(await createLockedAccount(['failed', 'failed', 'failed']));

  await app.findByText('Attempts left: 2');
  await app.press('Unlock');
  await app.press('Unlock');

  expect(await app.findByLabelText('Password')).toBeOnTheScreen();
});

it('hides the app after a minute in the background', async () => {
  const client = await createLockedAccount();
  const app = renderApp(client);
  await app.findByText('Aline');

  await returnFromBackground(client, 61_000);

  expect(app.queryByText('Aline')).toBeNull();
});

it('keeps typed input behind the lock', async () => {
  const client = await createLockedAccount();
  const app = renderApp(client);
  await app.press('Add vehicle');
  await app.fill('Number plate', 'RAB 123 A');

  await returnFromBackground(client, 61_000);
  await app.press('Unlock');

  expect(await app.findByDisplayValue('RAB 123 A')).toBeOnTheScreen();
});

it('opens a pressed notification only after unlocking', async () => {
  const client = await createTestAccount();
  const data = { subjectCollection: 'vehicles', subjectId: await addVehicle(client) };
  await client.session.lock.setEnabled(true, {});
  const app = renderApp(client);
  await app.findByText('Aline');
  await returnFromBackground(client, 61_000);

  client.device.notifier.pressNotification({ data });
  await app.findByLabelText('Back', { includeHiddenElements: true });

  expect(app.queryByText(/RAD 482 K/)).toBeNull();
  await app.press('Unlock');
  expect(await app.findByLabelText('Back')).toBeOnTheScreen();
});
