import { Base64 } from 'js-base64';
import { addVehicle } from '../../dev/client/factories';
import { shareAccountData } from '../../src/services/account/shareAccountData';
import { changePassword } from '../../src/services/auth/accountSecurity';
import { fetchServerRecord } from '../support/serverRecords';
import { createTestAccount, createTestClient } from '../support/testClients';

it('grants no scope for adding the mechanic role', async () => {
  const { account } = await createTestAccount();

  await account.callFunction('updateRoles', { roles: ['mechanic'] });

  expect(await fetchServerRecord('profiles', account.id)).toMatchObject({
    roles: ['mechanic'],
    grantedScopes: [`user:${account.id}`],
  });
});

it('signs in with a changed password', async () => {
  const client = await createTestAccount();

  await changePassword(client.account.connection, client.login.password, 'changed-password');

  const account = await createTestClient().session.signIn({
    ...client.login,
    password: 'changed-password',
  });
  expect(account.id).toBe(client.account.id);
});

it("exports the account's records", async () => {
  const client = await createTestAccount();
  await addVehicle(client);

  await shareAccountData(client.account);

  const { fileSystem, sharing } = client.device;
  const { collections } = JSON.parse(
    Base64.decode(await fileSystem.readBase64(sharing.sharedFiles[0].path)),
  );
  expect(collections).toMatchObject({
    profiles: [{ name: 'Aline Uwase' }],
    vehicles: [{ plate: 'RAD 482 K' }],
  });
});
