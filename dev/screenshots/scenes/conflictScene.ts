import { createId } from '../../../src/utils/createId';
import { addVehicle } from '../../client/factories';
import { HeadlessClient } from '../../client/HeadlessClient';
import { runRepair } from '../../client/runRepair';
import { TEST_LOGINS } from '../../seed/testLogins';
import type { Scene } from '../Scene';
import { createSceneBusiness } from './createSceneBusiness';

/** A conflict needs the server's rejection, so this scene uses accounts of its own. */
export const conflictScene: Scene = {
  name: 'conflict',
  async run({ phone, t, captureScreen }) {
    const { owner, login, businessId } = await createSceneBusiness('garage', 'Rusizi Garage');
    const customer = new HeadlessClient();
    await customer.signUp({ ...TEST_LOGINS.customer, email: `${createId()}@dukanike.test` });
    const { jobId } = await runRepair(
      { customer, owner, businessId, vehicleId: await addVehicle(customer) },
      'approved',
    );

    await phone.signIn(login);
    await phone.setFault('offline');
    await customer.runCommand('cancelJob', { jobId });
    await Promise.all([customer.close(), owner.close()]);
    await phone.press(/Front brake pads/);
    await phone.press(t('changes.startWork'));
    await phone.findText(t('jobs.garageHeadlines.in_progress'));
    await phone.setFault('offline', false);
    await phone.findText(t('errors.job_cancelled'));
    await phone.findText(t('jobs.garageHeadlines.cancelled'));
    await captureScreen('job');
    await phone.press(t('jobs.reviewChanges'));
    await captureScreen('sync-status');
    await phone.press(t('common.back'));
    await phone.press(t('common.back'));
    await captureScreen('home');
  },
};
