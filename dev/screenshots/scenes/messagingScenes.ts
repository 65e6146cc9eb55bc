import type { Scene } from '../Scene';

export const messagingScenes: Scene[] = [
  {
    name: 'messages',
    login: 'customer',
    async run({ phone, t, captureScreen }) {
      await phone.press(t('common.tabs.Messages'), 'tab');
      await phone.findText('Yes, we have the parts in stock.');
      await captureScreen('list');
      await phone.press(/Front brake pads/);
      await phone.page.getByLabel(t('messages.viewPhoto')).waitFor();
      await phone.setFault('offline');
      await phone.fill(t('messages.message'), 'Approving now.');
      await phone.press(t('messages.send'));
      await captureScreen('thread');
      await phone.press(t('messages.viewPhoto'));
      await captureScreen('photo');
      await phone.press(t('common.close'));
      await phone.press(t('messages.safetyCode'));
      await captureScreen('safety-code');
    },
  },
  {
    name: 'messages-empty',
    login: 'newOwner',
    async run({ phone, t, captureScreen }) {
      await phone.press(t('common.tabs.Messages'), 'tab');
      await captureScreen('list');
    },
  },
  {
    name: 'notifications',
    login: 'owner',
    async run({ phone, t, captureScreen }) {
      await captureScreen('bell');
      await phone.press(t('notifications.title'));
      await captureScreen('inbox');
      await phone.press(t('common.back'));
      await phone.setFault('notifications');
      await phone.press(t('common.tabs.Settings'), 'tab');
      await phone.press(new RegExp(t('notifications.title')));
      await captureScreen('settings');
    },
  },
];
