import type { BusinessKind } from '../../../domain/business/business';
import { PreviewPhone } from '../../browser/PreviewPhone';
import type { Scene } from '../Scene';
import { createSceneBusiness } from './createSceneBusiness';
import { scrollToText } from './scrollToText';

async function signInToNewBusiness(
  phone: PreviewPhone,
  kind: BusinessKind,
  name: string,
): Promise<void> {
  const { owner, login } = await createSceneBusiness(kind, name);
  await owner.close();
  await phone.signIn(login);
}

/** Set-up, and the empty states of a business without any record. */
export const newBusinessScenes: Scene[] = [
  {
    name: 'garage-setup',
    login: 'newOwner',
    async run({ phone, t, captureScreen }) {
      await captureScreen('home');
      await phone.setFault('location');
      await phone.pressEach(t('business.getStarted'), t('business.useCurrentPosition'));
      await scrollToText(phone, t('common.locationDenied'));
      await captureScreen('location-denied');
      await phone.setFault('location', false);
      await phone.press(t('business.useCurrentPosition'));
      await phone.fill(t('business.landmark'), 'Kicukiro, by the market');
      await phone.fill(t('business.name'), 'Kalisa Motors');
      await captureScreen('contact');
      await phone.press(t('common.continue'));
      await phone.press(t('business.services.brakes'), 'checkbox');
      await captureScreen('services');
      await phone.press(t('common.back'));
      await phone.findText(t('business.landmarkHint'));
      await phone.press(t('common.back'));
      await phone.findText(t('common.discardTitle'));
      await captureScreen('discard');
    },
  },
  {
    name: 'garage-empty',
    async run({ phone, t, captureScreen }) {
      await signInToNewBusiness(phone, 'garage', 'Kamembe Garage');
      await captureScreen('home');
      await phone.press(t('staff.title'));
      await captureScreen('staff');
      await phone.press(t('staff.add'));
      await phone.fill(t('staff.name'), 'Innocent Bizimana');
      await captureScreen('staff-form');
      await phone.press(t('common.save'));
      await phone.findText(t('staff.invite'));
      await captureScreen('staff-member');
      await phone.pressEach(t('common.back'), new RegExp(t('staff.dayOff')));
      await phone.press(t('staff.repeatShift'), 'switch');
      await captureScreen('first-shift');
      await phone.press(t('changes.saveShift'));
      await phone.page.getByText(t('staff.repeatShift')).waitFor({ state: 'detached' });
      await captureScreen('first-week');
      await phone.press(t('common.back'));

      const linksByName = {
        reports: t('reports.linkHint'),
        customers: t('customers.listHint'),
        services: t('billing.savedServicesHint'),
        profile: t('business.profileHint'),
      };
      for (const [name, linkText] of Object.entries(linksByName)) {
        await phone.press(new RegExp(linkText));
        await captureScreen(name);
        await phone.press(t('common.back'));
      }
      await phone.press(t('common.tabs.Jobs'), 'tab');
      await captureScreen('jobs');
    },
  },
  {
    name: 'retailer-empty',
    async run({ phone, t, captureScreen }) {
      await signInToNewBusiness(phone, 'retailer', 'Kamembe Spares');
      await captureScreen('home');
      await phone.press(t('orders.report.title'));
      await captureScreen('report');
      await phone.pressEach(t('common.back'), t('orders.shortcuts.sell'));
      await captureScreen('sale');
      await phone.press(t('common.back'));
      await phone.press(t('common.tabs.Orders'), 'tab');
      await captureScreen('orders');
      await phone.press(t('common.tabs.Stock'), 'tab');
      await captureScreen('stock');
    },
  },
];
