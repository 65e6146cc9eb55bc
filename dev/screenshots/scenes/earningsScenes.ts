import { createSampleAccount } from '../../client/createSampleAccount';
import type { Scene } from '../Scene';
import { scrollToText } from './scrollToText';

export const earningsScenes: Scene[] = [
  {
    name: 'delivery-earnings',
    login: 'driver',
    async run({ phone, t, captureScreen }) {
      await phone.press(t('common.tabs.Earnings'), 'tab');
      await captureScreen('week');
      await phone.press(t('reports.units.month'), 'radio');
      await captureScreen('month');
      await scrollToText(phone, t('earnings.settlements'));
      await captureScreen('trips');
      await phone.press(new RegExp(t('earnings.statuses.paid')));
      await captureScreen('paid');
    },
  },
  {
    name: 'delivery-settlements',
    login: 'retailer',
    async run({ phone, t, captureScreen }) {
      await phone.press(t('common.tabs.Orders'), 'tab');
      await phone.press(t('earnings.settlements'));
      await captureScreen('list');
      await phone.press(/Patrick Mugisha/);
      await captureScreen('payment');
    },
  },
  {
    name: 'delivery-new-driver',
    async run({ phone, t, captureScreen }) {
      const driver = await createSampleAccount('driver');
      await driver.close();
      await phone.signIn(driver.login);
      await captureScreen('home');
      await phone.press(t('notifications.title'));
      await captureScreen('notifications');
      await phone.press(t('common.back'));
      await phone.press(t('common.tabs.Earnings'), 'tab');
      await captureScreen('earnings');
    },
  },
];
