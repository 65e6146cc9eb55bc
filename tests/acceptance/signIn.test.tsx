import { fireEvent } from '@testing-library/react-native';
import { getPorts } from '../../dev/emulators/ports';
import { renderApp } from '../support/renderApp';
import { startFaultProxy } from '../support/startFaultProxy';
import { createTestAccount, createTestClient, createTestLogin } from '../support/testClients';

async function submitCredentials(app, { email, password }) {
  await app.fill('Email', email);
  await app.fill('Password', password);
  await app.press('Sign in');
}

it('accepts an email with capitals and a trailing space', async () => {
  const { login } = await createTestAccount();
  const app = renderApp(createTestClient());

  await submitCredentials(app, { ...login, email: `${login.email.toUpperCase()} ` });

  expect(await app.findByText('Aline')).toBeOnTheScreen();
});

it('shows progress for a sign-in submitted from the keyboard', async () => {
  const app = renderApp(createTestClient());
  await app.fill('Email', createTestLogin().email);
  await app.fill('Password', 'incorrect');

  fireEvent(app.getByLabelText('Password'), 'submitEditing');

  expect(app.getByRole('button', { name: 'Sign in' })).toBeBusy();
  await app.findByText('The email or password is not right.');
});

it('offers a retry when the network fails', async () => {
  const proxy = await startFaultProxy(getPorts().auth);
  proxy.lostResponseCount = 1;
  const app = renderApp(createTestClient({ ...getPorts(), auth: proxy.port }));

  await submitCredentials(app, createTestLogin());

  expect(await app.findByRole('button', { name: 'Try again' })).toBeOnTheScreen();
});

it('resumes a sign-up that was interrupted before the profile existed', async () => {
  const client = createTestClient();
  await client.session.signUp(createTestLogin());
  await client.session.close();

  expect(await renderApp(client).findByText('About you')).toBeOnTheScreen();
});

it("starts in the phone's language", async () => {
  const client = createTestClient();
  client.device.getDeviceLocale = () => 'rw-RW';

  expect(await renderApp(client).findByText('Iyandikishe')).toBeOnTheScreen();
});
