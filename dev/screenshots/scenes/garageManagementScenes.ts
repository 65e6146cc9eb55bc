import type { Scene } from '../Scene';
import { scrollToText } from './scrollToText';

export const garageManagementScenes: Scene[] = [
  {
    name: 'garage-profile',
    login: 'owner',
    async run({ phone, t, captureScreen }) {
      await scrollToText(phone, t('staff.todayShifts'));
      await captureScreen('links');
      await phone.press(new RegExp(t('business.profile.garage')));
      await captureScreen('top');
      await phone.press(new RegExp(t('business.sections.payments')));
      await captureScreen('payments');
      await phone.pressEach(t('common.back'), new RegExp(t('business.sections.hours')));
      await captureScreen('hours');
      await phone.press(/08:00–13:00/);
      await captureScreen('day');
      await phone.press(t('common.close'));
      await phone.pressEach(t('common.back'), t('common.back'));
      await phone.press(new RegExp(t('billing.savedServices')));
      await captureScreen('services');
      await phone.press(/Oil service/);
      await captureScreen('service');
    },
  },
  {
    name: 'staff',
    login: 'owner',
    async run({ phone, t, captureScreen }) {
      await phone.setFault('offline');
      await phone.press(t('staff.title'));
      await captureScreen('schedule');
      await phone.press(/Eric.*08:00–17:00/);
      await phone.press(t('staff.anotherShift'), 'radio');
      await phone.press(t('changes.saveShift'));
      await captureScreen('overlap');
      await phone.press(t('common.close'));
      await phone.pressEach(/Chain and sprockets/, /Olivier/);
      await scrollToText(phone, t('changes.copyLastWeekShifts'));
      await captureScreen('assignment');
      await phone.press(/Senior mechanic/);
      await captureScreen('member');
    },
  },
  {
    name: 'mechanic',
    login: 'mechanic',
    async run({ phone, t, captureScreen }) {
      await captureScreen('home');
      await phone.press(/Brakes grind/);
      await captureScreen('job');
      await phone.press(t('common.back'));
      await phone.press(t('common.tabs.Shifts'), 'tab');
      await captureScreen('shifts');
      await phone.press(t('common.tabs.Jobs'), 'tab');
      await phone.press(/Air conditioning/);
      await captureScreen('requested');
      await phone.pressEach(
        t('jobs.actions.inspectVehicle'),
        t('inspections.nextCategory', { name: t('inspections.categories.tyres') }),
      );
      await phone.press(t('inspections.results.attention'), 'radio');
      await phone.setFault('camera');
      await phone.pressEach(t('common.addPhoto'), t('common.takePhoto'));
      await captureScreen('camera-denied');
    },
  },
  {
    name: 'mechanic-join',
    login: 'newOwner',
    async run({ phone, t, captureScreen }) {
      await phone.press(t('account.roles.owner'));
      await phone.press(t('account.roles.mechanic'), 'radio');
      await phone.press(t('staff.enterInvite'));
      await phone.fill(t('business.codes.label'), 'AB12');
      await phone.press(t('staff.join'));
      await captureScreen('form');
    },
  },
  {
    name: 'reports',
    login: 'owner',
    async run({ phone, t, captureScreen }) {
      await phone.press(new RegExp(t('reports.linkHint')));
      await captureScreen('day');
      await phone.press(t('reports.units.month'), 'radio');
      await scrollToText(phone, t('reports.byMethod'));
      await captureScreen('month');
      await phone.press(new RegExp(t('reports.debtors')));
      await captureScreen('debtors');
    },
  },
];
