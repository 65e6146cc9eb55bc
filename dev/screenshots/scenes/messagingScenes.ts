import { createSampleAccount } from '../../client/createSampleAccount';
import { addBusiness } from '../../client/factories';
import { waitUntil } from '../../client/waitUntil';
import type { Scene } from '../Scene';

/** Far from the towns that the finder's scenes search. */
const REMOTE_GARAGE = { name: 'Nyagatare Motors', lat: -1.29, lng: 30.33 };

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
      await phone.press(t('messages.details'));
      await captureScreen('details');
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
    name: 'messages-new-phone',
    async run({ phone, t, captureScreen }) {
      const [customer, owner] = [
        await createSampleAccount('customer'),
        await createSampleAccount('owner'),
      ];
      const subject = { businessId: await addBusiness(owner, REMOTE_GARAGE) };
      await owner.account.keyring.publishKey();
      await customer.account.messenger.sendText(subject, 'Are you open on Saturday?');
      await customer.waitForOutbox();
      const firstKey = await customer.account.keyring.getPublicKey();

      await phone.signIn(customer.login);
      await waitUntil(
        async () =>
          (await customer.waitForRecord('profiles', customer.account.id)).publicKey !== firstKey,
      );
      await customer.account.keyring.publishKey();
      await Promise.all([customer.close(), owner.close()]);

      await phone.press(t('common.tabs.Messages'), 'tab');
      await phone.press(new RegExp(REMOTE_GARAGE.name));
      await phone.findText(t('messages.takeoverTitle'));
      await captureScreen('superseded');
      await phone.press(t('messages.takeBack'));
      await phone.page
        .getByText(t('messages.takeoverTitle'))
        .filter({ visible: true })
        .waitFor({ state: 'detached' });
      await captureScreen('restored');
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
