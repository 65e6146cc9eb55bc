import { HeadlessClient, type NewAccount } from '../client/HeadlessClient';
import { backdateNotifications } from './backdateNotifications';
import type { SeedContext } from './SeedContext';
import { seedDelivery } from './seedDelivery';
import { seedDiagnostics } from './seedDiagnostics';
import { seedDirectory } from './seedDirectory';
import { seedGarages } from './seedGarages';
import { seedMessaging } from './seedMessaging';
import { seedStock } from './seedStock';
import { seedVehicles } from './seedVehicles';
import { TEST_LOGINS, type TestLoginName } from './testLogins';

/** Fills the emulators through the app's own commands, with dates relative to now. */
export async function seedDatabase(): Promise<void> {
  const openClients: HeadlessClient[] = [];

  async function createClient(account: NewAccount): Promise<HeadlessClient> {
    const client = new HeadlessClient();
    openClients.push(client);
    await client.signUp(account);
    // The Functions emulator starts a process per concurrent request, so clients connect in turn.
    await client.waitForDownload();
    return client;
  }

  function setClockAge(ageMs: number): void {
    for (const client of openClients) {
      client.device.clock.offsetMs = -Math.round(ageMs);
    }
  }

  try {
    const clients = {} as SeedContext['clients'];
    for (const [name, login] of Object.entries(TEST_LOGINS)) {
      clients[name as TestLoginName] = await createClient(login);
    }
    const context = { clients, createClient, setClockAge };

    const vehicleIds = await seedVehicles(context);
    const garageIds = await seedGarages(context, vehicleIds);
    await seedDirectory(context);
    await seedStock(context, garageIds);
    await seedDelivery(context);
    await seedMessaging(context);
    await seedDiagnostics(context);
    await backdateNotifications(context);
    await Promise.all(openClients.map(client => client.waitForUploads()));
  } finally {
    await Promise.all(openClients.map(client => client.close()));
  }
}
