import type { Scene } from '../Scene';

export const finderScenes: Scene[] = [
  {
    name: 'finder',
    login: 'customer',
    async run({ phone, t, captureScreen }) {
      await phone.press(t('common.tabs.Find'), 'tab');
      await phone.findText('Kimisagara Motors');
      await captureScreen('map');
      await phone.press(t('finder.search'));
      await phone.fill(t('finder.searchPlaceholder'), 'zzz');
      await captureScreen('no-result');
      await phone.press(t('finder.closeSearch'));
      await phone.press(t('finder.marker', { name: 'Gatsata Auto Care' }));
      await phone.press(/^Gatsata Auto Care/);
      await phone.findText(/They found the fault/);
      await captureScreen('garage');
      await phone.page.getByText(/They found the fault/).scrollIntoViewIfNeeded();
      await captureScreen('garage-reviews');
      await phone.press(t('changes.requestService'));
      await phone.press(t('finder.sendRequest'));
      await captureScreen('service-request-error');
      await phone.press(t('finder.commonProblems.brakes'), 'checkbox');
      await captureScreen('service-request');
      await phone.setFault('offline');
      await phone.restartApp();
      await phone.press(t('common.tabs.Find'), 'tab');
      await phone.findText(t('finder.storedResults'));
      await captureScreen('offline');
    },
  },
  {
    name: 'finder-denied',
    login: 'customer',
    async run({ phone, t, captureScreen }) {
      await phone.setFault('location');
      await phone.press(t('common.tabs.Find'), 'tab');
      await captureScreen('towns');
      await phone.fill(t('finder.searchTowns'), 'butare');
      await phone.press(/Huye/);
      await phone.findText(t('finder.emptyTitle'));
      await captureScreen('empty');
    },
  },
  {
    name: 'review',
    login: 'customer',
    async run({ phone, t, captureScreen }) {
      await phone.setFault('offline');
      await phone.press(t('vehicles.history'));
      await phone.press(/Oil service/);
      await captureScreen('prompt');
      await phone.press(t('reviews.stars', { count: 4 }), 'radio');
      await phone.fill(t('reviews.comment'), 'Ready on time.');
      await captureScreen('form');
      await phone.press(t('reviews.send'));
      await captureScreen('sent');
    },
  },
];
