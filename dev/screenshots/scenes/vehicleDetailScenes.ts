import { createSamplePhoto } from '../../seed/createSamplePhoto';
import type { Scene } from '../Scene';

export const vehicleDetailScenes: Scene[] = [
  {
    name: 'vehicle-fuel',
    login: 'customer',
    async run({ phone, t, captureScreen }) {
      await phone.press(/^Toyota RAV4/);
      await captureScreen('history');
      await phone.press(/Two new front tyres/);
      await captureScreen('service-record');
      await phone.press(t('common.close'));
      await phone.press(t('vehicles.tabs.fuel'), 'radio');
      await captureScreen('month');
      for (const period of ['day', 'week', 'year'] as const) {
        await phone.press(t(`fuel.periods.${period}`), 'radio');
        await captureScreen(period);
      }
      await phone.page.mouse.wheel(0, 400);
      await captureScreen('entries');
      await phone.press(t('fuel.fillUp.add'));
      await phone.fill(t('vehicles.odometer'), '127 900');
      await phone.fill(t('fuel.litres'), '38,5');
      await phone.press(t('fuel.fillUp.save'));
      await captureScreen('form-error');
    },
  },
  {
    name: 'vehicle-documents',
    login: 'customer',
    async run({ phone, t, captureScreen }) {
      await phone.setFault('notifications');
      await phone.press(t('vehicles.tabs.documents'));
      await captureScreen('list');
      await phone.press(new RegExp(t('documents.types.insurance')));
      await phone.findText(t('documents.availableOffline'));
      await captureScreen('detail');
      await phone.press(t('common.back'));
      await phone.press(t('documents.add'));
      await phone.press(t('documents.save'));
      await captureScreen('form-error');
      await phone.press(t('common.back'));
      await phone.press(t('vehicles.edit'));
      await phone.press(t('changes.deleteVehicle'));
      await captureScreen('delete-rejected');
    },
  },
  {
    name: 'vehicle-renewal',
    login: 'customer',
    async run({ phone, t, captureScreen }) {
      await phone.setFault('offline');
      await phone.press(/^Toyota RAV4/);
      await phone.press(t('vehicles.tabs.health'), 'radio');
      await phone.press(t('documents.renew'));
      await phone.press(t('vehicles.photo'));
      await phone.pickFile(t('common.chooseFromGallery'), createSamplePhoto());
      await phone.press(t('documents.save'));
      await captureScreen('form-error');
      await phone.press(t('documents.validityMonths', { monthCount: 12 }), 'radio');
      await phone.press(t('documents.save'));
      await phone.press(t('vehicles.tabs.documents'), 'radio');
      await captureScreen('list');
      await phone.press(new RegExp(`^${t('documents.types.insurance')}`));
      await captureScreen('photo');
      await phone.restartApp();
      await phone.press(t('common.tabs.Settings'), 'tab');
      await phone.press(new RegExp(t('sync.title')));
      await captureScreen('pending-sync');
    },
  },
  {
    name: 'vehicle-health',
    login: 'driver',
    async run({ phone, t, captureScreen }) {
      await phone.press(t('common.tabs.Vehicles'), 'tab');
      await phone.press(/^TVS HLX 125/);
      await phone.press(t('vehicles.tabs.fuel'), 'radio');
      await captureScreen('fuel-estimate');
      await phone.press(t('vehicles.tabs.health'), 'radio');
      await captureScreen('alerts');
      await phone.press(new RegExp(t('health.interval')));
      await captureScreen('interval');
      await phone.press(t('common.close'));
      await phone.press(t('health.reportProblem'));
      await captureScreen('report');
      await phone.press(t('common.close'));
      await phone.press(t('vehicles.bookService'));
      await phone.findText('Kimisagara Motors');
      await captureScreen('garages');
    },
  },
  {
    name: 'vehicle-electric',
    login: 'fleetCustomer',
    async run({ phone, t, captureScreen }) {
      await captureScreen('home');
      await phone.press(t('common.tabs.Vehicles'), 'tab');
      await captureScreen('list');
      await phone.setFault('offline');
      await phone.press(t('vehicles.add'));
      await phone.fill(t('vehicles.searchCatalogue'), 'spiro');
      await captureScreen('catalogue');
      await phone.press('Spiro Commando');
      await phone.fill(t('vehicles.plate'), 'rj208e');
      await phone.fill(t('vehicles.year'), '2025');
      await phone.fill(t('vehicles.odometer'), '8000');
      await phone.press(t('vehicles.save'));
      await phone.press(/^Spiro Commando/);
      for (const tab of ['history', 'documents', 'health', 'fuel'] as const) {
        await phone.press(t(`vehicles.tabs.${tab}`), 'radio');
        await captureScreen(`empty-${tab}`);
      }
      for (const [index, odometerText] of ['8010', '8085'].entries()) {
        await phone.press(t('fuel.charge.add'));
        await phone.fill(t('vehicles.odometer'), odometerText);
        await phone.fill(t('vehicles.cost'), '2000');
        await phone.press(t('fuel.charge.save'));
        await captureScreen(`charges-${index + 1}`);
      }
      await phone.press(t('vehicles.edit'));
      await phone.press(t('changes.deleteVehicle'));
      await captureScreen('delete');
    },
  },
];
