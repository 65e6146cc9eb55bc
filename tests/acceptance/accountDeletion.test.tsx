import { renderApp } from '../support/renderApp';
import { fetchServerRecord } from '../support/serverRecords';
import { createTestAccount, createTestGarage, createTestRepair } from '../support/testClients';

async function openDeletionScreen(client) {
  const app = renderApp(client);
  await app.press('Settings', 'tab');
  await app.press('Delete my data');
  return app;
}

async function submitDeletion(app, password) {
  await app.fill('Password', password);
  await app.press('Delete my data');
  await app.press('Delete for good');
}

it('points out open jobs and unpaid balances', async () => {
  const { customer } = await createTestRepair('invoiced');

  const app = await openDeletionScreen(customer);

  expect(await app.findByText(/Jobs: 1 Unpaid balances: RWF 23,600/)).toBeOnTheScreen();
});

it('rejects a wrong password', async () => {
  const app = await openDeletionScreen(await createTestAccount());

  await submitDeletion(app, 'incorrect');

  expect(await app.findByText('That is not your current password.')).toBeOnTheScreen();
});

it('returns to sign-in once the account is closed', async () => {
  const client = await createTestAccount();
  const app = await openDeletionScreen(client);

  await submitDeletion(app, client.login.password);

  expect(await app.findByText('Create an account')).toBeOnTheScreen();
});

it('closes a garage without deleting the account, once its owner confirms', async () => {
  const { owner, businessId } = await createTestGarage();
  const app = renderApp(owner);
  await app.press('Settings', 'tab');
  await app.press(/Claude Habimana/);
  await app.press(/Your roles/);

  await app.press(/^Customer/, 'checkbox');
  await app.press(/^Garage owner/, 'checkbox');
  await app.press('Save roles');
  await app.press('Remove the role');

  expect(await app.findByText('Roles saved')).toBeOnTheScreen();
  expect(await fetchServerRecord('businesses', businessId)).toMatchObject({ isClosed: true });
});
