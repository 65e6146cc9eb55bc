import { formatAccessCode } from '../../../domain/business/accessCode';
import { HeadlessClient } from '../../client/HeadlessClient';
import { createSamplePhoto } from '../../seed/createSamplePhoto';
import { TEST_LOGINS } from '../../seed/testLogins';
import { OPEN_WALK_IN } from '../../seed/walkInSamples';
import type { Scene, SceneContext } from '../Scene';
import { scrollToText } from './scrollToText';

async function openInspectedJob({ phone, t }: SceneContext): Promise<void> {
  await phone.press(t('common.tabs.Jobs'), 'tab');
  await phone.fill(t('jobs.searchPlaceholder'), 'grind');
  await phone.press(/Brakes grind/);
}

async function approveExtraWork({ phone, t, captureScreen }: SceneContext): Promise<void> {
  await phone.press(t('jobs.shortcuts.quoteExtraWork'));
  await captureScreen('extra-editor');
  await phone.press(t('inspections.addLine'));
  await phone.fill(t('billing.unitPrice'), '28 000');
  await captureScreen('extra-line');
  await phone.press(t('billing.saveLine'));
  await phone.press(t('billing.sendToCustomer'));
  await phone.press(t('billing.recordApproval'));
  await captureScreen('approval');
  await phone.press(t('billing.channels.phone'), 'radio');
}

async function swipeLeft({ phone }: SceneContext): Promise<void> {
  const { mouse } = phone.page;
  await mouse.move(260, 400);
  await mouse.down();
  await mouse.move(60, 400, { steps: 4 });
  await mouse.up();
}

async function issueClaimCode(): Promise<string> {
  const owner = new HeadlessClient();
  await owner.signIn(TEST_LOGINS.owner);
  const [vehicle] = await owner.account.database.queryRecords('garageVehicles', {
    where: { plate: OPEN_WALK_IN.party.vehicle.plate },
  });
  const { code } = await owner.account.callFunction('createClaimCode', {
    garageVehicleId: vehicle?.id ?? '',
  });
  await owner.close();
  return code;
}

export const walkInScenes: Scene[] = [
  {
    name: 'walk-in',
    login: 'owner',
    async run({ phone, t, captureScreen }) {
      await phone.setFault('offline');
      await phone.press(t('jobs.newJob'));
      await captureScreen('empty');
      await phone.fill(t('vehicles.plate'), 'rad77');
      await captureScreen('match');
      await phone.press(/Chantal/);
      await phone.fill(t('jobs.problem'), 'Pulls to the left');
      await captureScreen('selected');
      await phone.press(t('jobs.createAndQuote'));
      await phone.press('Brake service');
      await captureScreen('quote');
      await phone.press(t('billing.sendToCustomer'));
      await captureScreen('job');
      await phone.press(new RegExp(t('inspections.notSigned')));
      await phone.press(t('inspections.results.fail'), 'radio');
      await phone.fill(t('inspections.note'), '2 mm left, inner pad scored');
      await phone.press(t('common.addPhoto'));
      await phone.pickFile(t('common.chooseFromGallery'), createSamplePhoto());
      await captureScreen('inspection');
      await phone.press(t('inspections.signAndSend'));
      await captureScreen('inspection-sign');
      await phone.press(t('changes.signInspection'));
      await phone.findText(t('inspections.verdicts.fail'));
      await phone.press(t('common.back'));
      await phone.press(new RegExp(t('changes.assignMechanic')));
      await captureScreen('assign');
      await phone.press(/Diane/);
      await phone.press(t('jobs.shortcuts.postUpdate'));
      await captureScreen('update');
    },
  },
  {
    name: 'inspection',
    login: 'owner',
    async run(context) {
      const { phone, t, captureScreen } = context;
      await openInspectedJob(context);
      await captureScreen('job');
      await scrollToText(phone, t('jobs.updates'));
      await captureScreen('job-updates');
      await scrollToText(phone, t('jobs.ticket'));
      await captureScreen('job-ticket');
      await phone.press(t('jobs.shortcuts.editDetails'));
      await captureScreen('job-editor');
      await phone.press(t('common.back'));
      await phone.press(new RegExp(t('inspections.counts.fail', { value: 1 })));
      await phone.page.locator('img[src^="data:image/png"]').nth(1).waitFor({ state: 'attached' });
      await captureScreen('report');
      await phone.press(t('common.photoPosition', { position: 1, total: 2 }));
      await swipeLeft(context);
      await phone.findText(t('common.photoPosition', { position: 2, total: 2 }));
      await captureScreen('photo');
    },
  },
  {
    name: 'billing',
    login: 'owner',
    async run(context) {
      const { phone, t, captureScreen } = context;
      await phone.setFault('offline');
      await openInspectedJob(context);
      await phone.press(t('jobs.shortcuts.takeDeposit'));
      await phone.fill(t('payments.amount'), '18000');
      await phone.fill(t('payments.tendered'), '20000');
      await captureScreen('deposit');
      await phone.press(t('payments.record'));
      await approveExtraWork(context);
      await phone.press(t('changes.markJobReady'));
      await phone.press(t('jobs.actions.writeInvoice'));
      await phone.press('Wheel alignment');
      await phone.fill(t('billing.discount'), '5000');
      await scrollToText(phone, t('billing.taxRate'));
      await captureScreen('invoice-editor');
      await phone.press(t('changes.sendInvoice'));
      await phone.press(t('billing.sharePdf'));
      await captureScreen('share');
      await phone.press(t('common.close'));
      await scrollToText(phone, t('billing.beforeDiscount'));
      await captureScreen('invoice');
      await phone.press(new RegExp(t('billing.addEbmNumber')));
      await phone.fill(t('billing.ebmReceiptNumber'), '1204/1310 NS');
      await captureScreen('ebm');
      await phone.press(t('common.save'));
      await phone.press(new RegExp(t('payments.methods.cash')));
      await captureScreen('reversal');
      await phone.press(t('common.close'));
      await phone.press(t('jobs.shortcuts.reissueInvoice'));
      await captureScreen('reissue');
      await phone.press(t('common.back'));
      await phone.press(t('jobs.completeUnpaid'));
      await phone.press(t('jobs.monthCount', { count: 3 }), 'radio');
      await captureScreen('completion');
      await phone.press(t('changes.completeJob'));
      await phone.press(t('jobs.shortcuts.createRework'));
      await captureScreen('rework');
    },
  },
  {
    name: 'customers',
    login: 'owner',
    async run({ phone, t, captureScreen }) {
      await phone.press(new RegExp(t('customers.listHint')));
      await captureScreen('list');
      await phone.press(/Chantal/);
      await captureScreen('detail');
      await phone.press(new RegExp(t('customers.invite')));
      await phone.press(t('business.codes.create'));
      await phone.findText(t('business.codes.share'));
      await captureScreen('code');
      await phone.press(t('common.close'));
      await phone.press(t('common.edit'));
      await captureScreen('editor');
    },
  },
  {
    name: 'claim',
    login: 'customer',
    async run({ phone, t, captureScreen }) {
      await phone.press(t('common.tabs.Vehicles'), 'tab');
      await phone.press(t('vehicles.claim'));
      await phone.fill(t('business.codes.label'), formatAccessCode(await issueClaimCode()));
      await captureScreen('code');
      await phone.press(t('common.continue'));
      await phone.findText(t('customers.claimDetailsHint'));
      await captureScreen('details');
    },
  },
];
