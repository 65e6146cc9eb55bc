import type { Scene } from '../Scene';
import { garageManagementScenes } from './garageManagementScenes';
import { scrollToText } from './scrollToText';
import { walkInScenes } from './walkInScenes';

export const jobScenes: Scene[] = [
  {
    name: 'garage',
    login: 'owner',
    async run({ phone, t, captureScreen }) {
      await captureScreen('home');
      await phone.press(/Rear shock absorbers/);
      await captureScreen('job-invoiced');
      await phone.press(t('payments.review'));
      await captureScreen('payment-review');
      await phone.press(t('payments.notReceived'));
      await captureScreen('payment-not-received');
      await phone.press(t('common.close'));
      await phone.press(t('jobs.timeline'));
      await captureScreen('job-timeline');
      await phone.press(t('common.back'));
      await phone.press(t('common.tabs.Jobs'), 'tab');
      await captureScreen('jobs');
      await phone.fill(t('jobs.searchPlaceholder'), 'zzz');
      await captureScreen('jobs-no-result');
    },
  },
  {
    name: 'quote',
    login: 'owner',
    async run({ phone, t, captureScreen }) {
      await phone.setFault('offline');
      await phone.press(/Air conditioning/);
      await captureScreen('requested');
      await phone.press(t('jobs.actions.writeQuote'));
      await phone.press(t('billing.sendToCustomer'));
      await captureScreen('empty');
      await phone.press(t('billing.addLine.labour'));
      await phone.fill(t('billing.description'), 'Recharge air conditioning');
      await phone.fill(t('billing.quantity'), '1,500');
      await phone.fill(t('billing.unitPrice'), '10.000');
      await phone.press(t('billing.saveLine'));
      await captureScreen('line-error');
      await phone.fill(t('billing.quantity'), '1,5');
      await phone.press(t('billing.saveLine'));
      await phone.press(t('billing.addLine.part'));
      await phone.fill(t('billing.description'), 'Refrigerant R134a');
      await phone.fill(t('billing.unitPrice'), '18 000');
      await phone.press(t('billing.saveLine'));
      await captureScreen('editor');
      await phone.press(t('billing.drafts.save'));
      await captureScreen('draft');
      await phone.press(new RegExp(t('billing.drafts.quote')));
      await phone.press(t('common.tomorrow'), 'radio');
      await scrollToText(phone, t('billing.terms'));
      await captureScreen('terms');
      await phone.press(t('billing.sendToCustomer'));
      await captureScreen('sent-offline');
      await phone.press(t('common.back'));
      await phone.press(t('common.tabs.Settings'), 'tab');
      await phone.press(new RegExp(t('sync.title')));
      await captureScreen('sync-pending');
    },
  },
  {
    name: 'approval',
    login: 'customer',
    async run({ phone, t, captureScreen }) {
      await phone.press(t('billing.reviewQuote'));
      await captureScreen('quote');
    },
  },
  {
    name: 'payment',
    login: 'fleetCustomer',
    async run({ phone, t, captureScreen }) {
      await phone.press(t('payments.payInvoice'));
      await captureScreen('form');
    },
  },
  ...walkInScenes,
  ...garageManagementScenes,
];
