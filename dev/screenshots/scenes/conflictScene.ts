import { createId } from '../../../src/utils/createId';
import { addBusiness, addVehicle } from '../../client/factories';
import { HeadlessClient } from '../../client/HeadlessClient';
import { runRepair } from '../../client/runRepair';
import { TEST_LOGINS } from '../../seed/testLogins';
import type { Scene } from '../Scene';

/** A conflict needs the server's rejection, so this scene uses accounts of its own. */
export const conflictScene: Scene = {
  name: 'conflict',
  async run({ phone, t, captureScreen }) {
    const [customer, owner] = [new HeadlessClient(), new HeadlessClient()];
    const ownerLogin = { ...TEST_LOGINS.owner, email: `${createId()}@dukanike.test` };
    await customer.signUp({ ...TEST_LOGINS.customer, email: `${createId()}@dukanike.test` });
    await owner.signUp(ownerLogin);
    // In Rusizi, outside every radius of the finder's scenes.
    const businessId = await addBusiness(owner, { name: 'Rusizi Garage', lat: -2.48, lng: 28.9 });
    const { jobId } = await runRepair(
      { customer, owner, businessId, vehicleId: await addVehicle(customer) },
      'approved',
    );

    await phone.signIn(ownerLogin);
    await phone.setFault('offline');
    await customer.runCommand('cancelJob', { jobId });
    await Promise.all([customer.close(), owner.close()]);
    await phone.press(/Front brake pads/);
    await phone.press(t('changes.startWork'));
    await phone.findText(t('jobs.garageHeadlines.in_progress'));
    await phone.setFault('offline', false);
    await phone.findText(t('errors.job_cancelled'));
    await captureScreen('job');
    await phone.press(t('jobs.reviewChanges'));
    await captureScreen('sync-status');
    await phone.press(t('common.back'));
    await phone.press(t('common.back'));
    await captureScreen('home');
  },
};
