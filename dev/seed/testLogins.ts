import type { Role } from '../../domain/account/roles';
import type { NewAccount } from '../client/HeadlessClient';

export const TEST_PASSWORD = 'kigali-2027';

function createLogin(name: string, phone: string, roles: Role[]): NewAccount {
  return {
    name,
    phone,
    roles,
    email: `${name.split(' ')[0]?.toLowerCase()}@dukanike.test`,
    password: TEST_PASSWORD,
  };
}

export const TEST_LOGINS = {
  customer: createLogin('Aline Uwase', '+250788000001', ['customer']),
  owner: createLogin('Claude Habimana', '+250788000002', ['owner', 'customer']),
  mechanic: createLogin('Eric Niyonzima', '+250788000003', ['mechanic']),
  driver: createLogin('Patrick Mugisha', '+250728000004', ['driver']),
  retailer: createLogin('Josiane Mukamana', '+250788000005', ['retailer']),
  fleetCustomer: createLogin('Samuel Nkurunziza', '+250738000006', ['customer']),
  secondOwner: createLogin('Grace Ingabire', '+250788000007', ['owner']),
  newOwner: createLogin('Didier Kalisa', '+250798000008', [
    'owner',
    'retailer',
    'mechanic',
    'customer',
  ]),
};

export type TestLoginName = keyof typeof TEST_LOGINS;
