import { createId } from '../../../src/utils/createId';
import { TEST_LOGINS, TEST_PASSWORD } from '../../seed/testLogins';
import type { Scene } from '../Scene';

export const accountScenes: Scene[] = [
  {
    name: 'welcome',
    async run({ phone, t, captureScreen }) {
      await captureScreen('sign-in');
      await phone.fill(t('account.email'), TEST_LOGINS.customer.email);
      await phone.fill(t('account.password'), 'incorrect');
      await phone.press(t('account.signIn'));
      await phone.findText(t('account.wrongCredentials'));
      await captureScreen('rejected');
      await phone.press(t('account.forgotPassword'));
      await captureScreen('password-reset');
      await phone.press(t('common.close'));
      await phone.press(t('account.createAccount'));
      await phone.fill(t('account.email'), `${createId()}@dukanike.test`);
      await phone.fill(t('account.password'), TEST_PASSWORD);
      await captureScreen('sign-up');
      await phone.press(t('common.continue'));
      await phone.fill(t('account.fullName'), 'Yvonne Mutesi');
      await phone.press(t('account.roles.customer'), 'checkbox');
      await captureScreen('roles');
    },
  },
  {
    name: 'settings',
    login: 'owner',
    async run({ phone, t, captureScreen }) {
      await phone.press(t('account.roles.owner'));
      await captureScreen('role-switcher');
      await phone.press(t('common.close'));
      await phone.press(t('common.tabs.Settings'), 'tab');
      await captureScreen('list');
      await phone.press(new RegExp(t('sync.title')));
      await captureScreen('synced');
      await phone.press(t('common.back'));
      await phone.press(new RegExp(TEST_LOGINS.owner.name));
      await phone.press(new RegExp(t('account.yourRoles')));
      await phone.press(t('account.roles.driver'), 'checkbox');
      await phone.press(t('account.roles.owner'), 'checkbox');
      await phone.press(t('account.saveRoles'));
      await captureScreen('close-business');
      await phone.press(t('common.notNow'));
      await phone.press(t('common.close'));
      await phone.press(t('common.back'));
      await phone.press(t('account.signOut'));
      await captureScreen('sign-out');
    },
  },
  {
    name: 'profile',
    login: 'customer',
    async run({ phone, t, captureScreen }) {
      await phone.press(t('common.tabs.Settings'), 'tab');
      await phone.press(new RegExp(TEST_LOGINS.customer.name));
      await phone.findText(t('account.notVerified'));
      await captureScreen('details');
      await phone.press(new RegExp(t('account.yourRoles')));
      await captureScreen('roles');
      await phone.press(t('common.close'));
      await phone.press(t('account.changePassword'));
      await captureScreen('password');
      await phone.press(t('common.close'));
      await phone.press(t('common.back'));
      await phone.press(t('account.privacyNotice'));
      await captureScreen('privacy');
      await phone.press(t('common.back'));
      await phone.press(t('account.deletion.title'));
      await captureScreen('deletion');
      await phone.press(t('common.back'));
      await phone.press(t('account.about'));
      await captureScreen('about');
      await phone.press(t('common.close'));
      await phone.setFault('offline');
      await phone.press(t('account.biometricUnlock'), 'switch');
      await captureScreen('biometrics');
      await phone.setFault('biometrics');
      await phone.restartApp();
      await phone.findText(t('account.lockedTitle'));
      await captureScreen('locked');
    },
  },
];
