import { createId } from '../../src/utils/createId';
import { TEST_LOGINS, type TestLoginName } from '../seed/testLogins';
import { HeadlessClient } from './HeadlessClient';

/** Signs up a new account with the name and roles of a test login. */
export async function createSampleAccount(loginName: TestLoginName) {
  const client = new HeadlessClient();
  const login = { ...TEST_LOGINS[loginName], email: `${createId()}@dukanike.test` };
  await client.signUp(login);
  await client.waitForDownload();
  return Object.assign(client, { login });
}
