import { fetchServerRecords } from '../../support/serverRecords';
import { expectVisibleText } from '../steps/expectVisibleText';
import {
  addFirstPart,
  addFirstVehicle,
  joinGarageByInvite,
  setUpBusiness,
  signUpAsRole,
} from '../steps/setupSteps';

const FIRST_STEP_KEYS = {
  customer: 'vehicles.add',
  owner: 'business.setup.garage',
  mechanic: 'staff.enterInvite',
  driver: 'vehicles.add',
  retailer: 'business.setup.retailer',
};

/** Starts signed out, and ends with every phone on Home. */
export function defineSetupTests(day, it) {
  const { t, phones } = day;

  for (const [role, firstStepKey] of Object.entries(FIRST_STEP_KEYS)) {
    it(`offers a new ${role} their first step`, async () => {
      await signUpAsRole(day, role);

      await expectVisibleText(phones[role], t(firstStepKey));
    });
  }

  it('offers the first job once the garage is set up', async () => {
    await setUpBusiness(day, phones.owner, 'garage');

    await expectVisibleText(phones.owner, t('changes.createWalkInJob'));
  });

  it('offers the first part once the shop is set up', async () => {
    await setUpBusiness(day, phones.retailer, 'retailer');

    await expectVisibleText(phones.retailer, t('changes.createPart'));
  });

  it('admits the mechanic with an invite code', async () => {
    await joinGarageByInvite(day);

    await expectVisibleText(phones.mechanic, t('staff.yourJobs'));
  });

  it("shows the customer's first vehicle on Home", async () => {
    await addFirstVehicle(day, phones.customer, { model: 'RAV4', plate: 'rad482k' });

    await expectVisibleText(phones.customer, 'RAD 482 K');
  });

  it('lets the driver go online once they have a vehicle', async () => {
    await addFirstVehicle(day, phones.driver, { model: 'HLX 125', plate: 'rc123a' });
    await phones.driver.page
      .getByText(t('delivery.vehicleRequired'))
      .waitFor({ state: 'detached' });
    await phones.driver.waitForSync();

    await phones.driver.press(t('delivery.offline'), 'switch');

    await expectVisibleText(phones.driver, t('delivery.online'));
  });

  it("lists the shop's first part in the marketplace", async () => {
    await addFirstPart(day, phones.retailer, { price: '5,000', qty: '5' });

    expect(await fetchServerRecords('listings', { sku: day.sku })).toMatchObject([{ price: 5000 }]);
  });

  it("flags the garage's first part as low while it has none", async () => {
    await addFirstPart(day, phones.owner, { price: '20 000', qty: '0' });

    await expectVisibleText(phones.owner, t('stock.lowCount', { count: 1 }));
  });
}
