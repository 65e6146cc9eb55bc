import { TEST_LOGINS, TEST_PASSWORD } from '../../../dev/seed/testLogins';
import { createId } from '../../../src/utils/createId';

export const GARAGE_NAME = 'Huye Motors';
const SHOP_NAME = 'Tumba Spares';
export const PART_NAME = 'Brake pad set';

export async function signUpAsRole({ t, phones }, role) {
  const phone = phones[role];
  await phone.press(t('account.createAccount'));
  await phone.findText(t('account.signUpBenefitTitle'));
  await phone.fill(t('account.email'), `${createId()}@dukanike.test`);
  await phone.fill(t('account.password'), TEST_PASSWORD);
  await phone.press(t('common.continue'));
  await phone.fill(t('account.fullName'), TEST_LOGINS[role].name);
  await phone.fill(t('common.phone'), TEST_LOGINS[role].phone);
  await phone.press(t(`account.roles.${role}`), 'checkbox');
  await phone.press(t('account.consent'), 'checkbox');
  await phone.press(t('account.finishSetup'));
}

export async function setUpBusiness({ t }, phone, kind) {
  await phone.press(t('business.getStarted'));
  await phone.fill(t('business.name'), kind === 'garage' ? GARAGE_NAME : SHOP_NAME);
  await phone.fill(t('business.landmark'), 'By the market');
  await phone.press(t('business.useCurrentPosition'));
  await phone.findText(t('business.movePinHint'));
  await phone.pressEach(t('common.continue'), t(`business.create.${kind}`));
}

export async function joinGarageByInvite({ t, closeScreens, phones: { owner, mechanic } }) {
  await owner.pressEach(t('staff.title'), t('staff.add'));
  await owner.fill(t('staff.name'), TEST_LOGINS.mechanic.name);
  await owner.pressEach(t('common.save'), t('staff.invite'), t('business.codes.create'));
  const code = await owner.findText(/^\w{4}-\w{4}$/);
  await owner.press(t('common.close'));
  await closeScreens(owner, 2);

  await mechanic.press(t('staff.enterInvite'));
  await mechanic.fill(t('business.codes.label'), code);
  await mechanic.press(t('staff.join'));
}

export async function addFirstVehicle({ t, runQueued }, phone, { model, plate }) {
  await runQueued(phone, async () => {
    await phone.press(t('vehicles.add'));
    await phone.fill(t('vehicles.searchCatalogue'), model);
    await phone.press(new RegExp(model));
    await phone.fill(t('vehicles.plate'), plate);
    await phone.fill(t('vehicles.year'), '2014');
    await phone.fill(t('vehicles.odometer'), '128 450');
    await phone.press(t('vehicles.save'));
  });
}

export async function addFirstPart({ t, runQueued, sku }, phone, { price, qty }) {
  await phone.press(t('common.tabs.Stock'), 'tab');
  await runQueued(phone, async () => {
    await phone.press(t('changes.createPart'));
    await phone.fill(t('stock.fields.name'), PART_NAME);
    await phone.fill(t('stock.fields.sku'), sku);
    await phone.fill(t('stock.fields.price'), price);
    await phone.fill(t('stock.fields.qty'), qty);
    await phone.press(t('stock.savePart'));
    await phone.press(t('common.tabs.Home'), 'tab');
  });
}
