import { createSampleAccount } from '../../client/createSampleAccount';
import { addVehicle } from '../../client/factories';
import { createSamplePhoto } from '../../seed/createSamplePhoto';
import type { Scene } from '../Scene';
import { finderScenes } from './finderScenes';
import { vehicleDetailScenes } from './vehicleDetailScenes';

export const vehicleScenes: Scene[] = [
  {
    name: 'guest',
    async run({ phone, t, captureScreen }) {
      await phone.setFault('offline');
      await phone.setFault('camera');
      await phone.press(t('account.continueAsGuest'));
      await phone.findText(t('vehicles.add'));
      await captureScreen('home');
      await phone.press(t('common.tabs.Find'), 'tab');
      await captureScreen('find');
      await phone.press(t('common.tabs.Vehicles'), 'tab');
      await captureScreen('vehicles-empty');
      await phone.press(t('vehicles.add'));
      await phone.press(t('common.addPhoto'));
      await phone.press(t('common.takePhoto'));
      await captureScreen('camera-denied');
      await phone.pickFile(t('common.chooseFromGallery'), createSamplePhoto());
      await phone.fill(t('vehicles.make'), 'Toyota');
      await phone.fill(t('vehicles.model'), 'Vitz');
      await phone.fill(t('vehicles.plate'), 'rab123a');
      await phone.fill(t('vehicles.odometer'), '-5');
      await phone.press(t('vehicles.save'));
      await captureScreen('vehicle-form-error');
      await phone.fill(t('vehicles.year'), '2012');
      await phone.fill(t('vehicles.odometer'), '84 200');
      await phone.press(t('vehicles.save'));
      await captureScreen('vehicles');
    },
  },
  {
    name: 'customer',
    login: 'customer',
    async run({ phone, t, captureScreen }) {
      await captureScreen('home');
      await phone.press(t('vehicles.history'));
      await captureScreen('history');
    },
  },
  {
    name: 'vehicle-deleted',
    async run({ phone, t, captureScreen }) {
      const otherPhone = await createSampleAccount('customer');
      const vehicleId = await addVehicle(otherPhone);
      await phone.signIn(otherPhone.login);
      await captureScreen('home');
      await phone.press(t('vehicles.history'));
      await captureScreen('no-jobs');
      await phone.press(t('common.back'));
      await phone.press(/^Toyota RAV4/);
      await otherPhone.runCommand('deleteVehicle', { vehicleId });
      await otherPhone.close();
      await phone.findText(t('common.unavailableTitle'));
      await captureScreen('unavailable');
    },
  },
  ...vehicleDetailScenes,
  ...finderScenes,
];
