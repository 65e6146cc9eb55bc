import type { CallableInput } from '../../domain/registry/callables';
import { addBusiness } from '../client/factories';
import type { SeedContext } from './SeedContext';
import { TEST_PASSWORD } from './testLogins';

const DAILY_HOURS = Array.from({ length: 7 }, () => ({
  opensAtMinute: 7 * 60,
  closesAtMinute: 19 * 60,
}));
const CONTINUOUS_HOURS = Array.from({ length: 7 }, () => ({
  opensAtMinute: 0,
  closesAtMinute: 24 * 60,
}));

const DIRECTORY_GARAGES: (Partial<CallableInput<'createBusiness'>> & {
  name: string;
  phone: string;
})[] = [
  {
    name: 'Bosco Mobile Mechanic',
    phone: '+250788000310',
    landmark: 'Kacyiru, near the library',
    lat: -1.9365,
    lng: 30.0868,
    services: ['servicing', 'electrical', 'motorcycles'],
    openingHours: CONTINUOUS_HOURS,
    isMobile: true,
  },
  {
    name: 'Gikondo Tyre and Body',
    phone: '+250788000320',
    landmark: 'Gikondo, by the expo grounds',
    lat: -1.9689,
    lng: 30.0815,
    services: ['tyres', 'bodywork', 'suspension'],
    openingHours: DAILY_HOURS,
  },
  {
    name: 'Remera Auto Clinic',
    phone: '+250788000330',
    landmark: 'Remera, behind the stadium',
    lat: -1.9548,
    lng: 30.1152,
    services: ['diagnostics', 'engine', 'air_conditioning'],
    openingHours: DAILY_HOURS,
  },
];

export async function seedDirectory({ clients, createClient }: SeedContext) {
  for (const [index, garage] of DIRECTORY_GARAGES.entries()) {
    const { name, phone } = garage;
    const owner = await createClient({
      name,
      phone,
      roles: ['owner'],
      email: `directory${index}@dukanike.test`,
      password: TEST_PASSWORD,
    });
    await addBusiness(owner, garage);
  }

  const { fleetCustomer } = clients;
  const [job] = await fleetCustomer.account.database.queryRecords('jobs', {
    where: { status: 'completed' },
  });
  if (job) {
    await fleetCustomer.runCommand('reviewJob', {
      jobId: job.id,
      rating: 5,
      comment: 'They found the fault quickly, and the invoice matched the quote.',
    });
  }
}
