import type { Scene } from '../Scene';
import { scrollToText } from './scrollToText';

export const diagnosticsScenes: Scene[] = [
  {
    name: 'obd-garage',
    login: 'owner',
    async run({ phone, t, captureScreen }) {
      await phone.setFault('offline');
      await phone.press(t('obd.title'));
      await captureScreen('jobs');
      await phone.fill(t('obd.searchJobs'), 'Aline');
      await phone.press(/Toyota RAV4/);
      await captureScreen('instructions');
      await phone.press(t('obd.start'));
      await captureScreen('adapters');
      await phone.press(/CAN car with faults/);
      await captureScreen('progress');
      await phone.findText(t('obd.lampOn'));
      await captureScreen('result');
      await scrollToText(phone, 'P0133');
      await captureScreen('codes');
      await scrollToText(phone, t('obd.freezeFrame'));
      await captureScreen('details');
      await phone.press(t('obd.clear'));
      await phone.fill(t('vehicles.odometer'), '128450');
      await captureScreen('clear');
      await phone.press(t('obd.saveAndClear'));
      await phone.findText(t('obd.lampOff'));
      await captureScreen('cleared');
    },
  },
  {
    name: 'obd-failures',
    login: 'customer',
    async run({ phone, t, captureScreen }) {
      await phone.press(t('obd.title'));
      await phone.press(t('obd.start'));
      await phone.press(/Drops out/);
      await phone.findText(t('obd.failures.connection_lost.title'));
      await captureScreen('connection-lost');
      await phone.press(t('obd.changeAdapter'));
      await phone.press(/Ignition off/);
      await phone.findText(t('obd.failures.ignition_off.title'));
      await captureScreen('ignition-off');
      await phone.setFault('bluetooth');
      await phone.press(t('common.retry'));
      await captureScreen('denied');
      await phone.press(t('obd.enterCode'));
      await phone.fill(t('obd.codeLabel'), '133');
      await phone.press(t('obd.addCode'));
      await captureScreen('manual-error');
      await phone.fill(t('obd.codeLabel'), 'p 0171');
      await phone.press(t('obd.addCode'));
      await captureScreen('manual');
    },
  },
  {
    name: 'obd-healthy',
    login: 'customer',
    async run({ phone, t, captureScreen }) {
      await phone.press(t('obd.title'));
      await phone.press(t('obd.start'));
      await phone.press(/Healthy car/);
      await phone.findText(t('obd.noCodes'));
      await captureScreen('result');
      await phone.press(t('common.back'));
      await captureScreen('unsaved');
    },
  },
  {
    name: 'obd-history',
    login: 'customer',
    async run({ phone, t, captureScreen }) {
      await phone.press(/^Toyota RAV4/);
      await phone.press(new RegExp(`${t('obd.title')}.*P0133`));
      await captureScreen('scan');
      await phone.press(t('common.back'));
      await phone.press(t('vehicles.tabs.health'), 'radio');
      await captureScreen('alert');
      await phone.press(t('vehicles.tabs.history'), 'radio');
      await phone.press(/^Front brake pads/);
      await scrollToText(phone, t('obd.diagnostics'));
      await captureScreen('job');
    },
  },
];
