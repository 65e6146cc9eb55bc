import type { BusinessKind } from '../../../domain/business/business';
import { createId } from '../../../src/utils/createId';
import { addBusiness } from '../../client/factories';
import { HeadlessClient } from '../../client/HeadlessClient';
import { TEST_LOGINS } from '../../seed/testLogins';

/** In Rusizi, outside every radius of the scenes that use the seed. */
const REMOTE_LOCATION = { landmark: 'Kamembe', lat: -2.48, lng: 28.9 };

/** For a scene that must change the server's data. The caller closes owner. */
export async function createSceneBusiness(kind: BusinessKind, name: string) {
  const owner = new HeadlessClient();
  const login = {
    ...TEST_LOGINS[kind === 'garage' ? 'secondOwner' : 'retailer'],
    email: `${createId()}@dukanike.test`,
  };
  await owner.signUp(login);
  const businessId = await addBusiness(owner, { ...REMOTE_LOCATION, kind, name, services: [] });
  return { owner, login, businessId };
}
