import { randomInt } from 'node:crypto';
import { launchBrowser } from '../../dev/browser/launchBrowser';
import { PreviewPhone } from '../../dev/browser/PreviewPhone';
import { addVehicle } from '../../dev/client/factories';
import { addStaffMember, inviteMechanic } from '../../dev/client/garageFactories';
import { addPart } from '../../dev/client/stockFactories';
import { createSamplePhoto } from '../../dev/seed/createSamplePhoto';
import { createI18n } from '../../src/i18n/createI18n';
import { registerCleanup } from '../support/cleanup';
import { createTestShop } from '../support/createTestShop';
import { createTestDriver } from '../support/deliveryFixtures';
import { fetchServerRecords } from '../support/serverRecords';
import { createTestAccount, createTestGarage } from '../support/testClients';

const PROBLEM = 'Brakes squeal';
const PART_NAME = 'Brake pad set';

/** Tests share a database, so the five accounts are far from every other test's drivers. */
async function createAccounts() {
  const position = { lat: -randomInt(10, 60), lng: randomInt(-170, 170) };
  const shop = await createTestShop({}, position);
  const garage = await createTestGarage({ ...position, lat: position.lat + 0.02 });
  await addPart(garage, { qty: 0, price: 20_000 });
  const mechanic = await createTestAccount({ name: 'Eric Niyonzima', roles: ['mechanic'] });
  const staffId = await addStaffMember(garage.owner, garage.businessId, 'Eric Niyonzima');
  await inviteMechanic(garage.owner, mechanic, staffId);
  const customer = await createTestAccount();
  await addVehicle(customer);
  const driver = await createTestDriver(position);

  const clients = { customer, owner: garage.owner, mechanic, retailer: shop.owner, driver };
  return { position, clients, garageId: garage.businessId, retailerId: shop.businessId };
}

async function openPhones({ clients, position }, locale) {
  const browser = await launchBrowser();
  registerCleanup(() => browser.close());
  const phones = {};
  for (const [role, client] of Object.entries(clients)) {
    const phone = await PreviewPhone.open(browser, { locale });
    registerCleanup(() => expect(phone.consoleErrors).toEqual([]));
    await phone.page.evaluate(`window.previewControls.setPosition(${JSON.stringify(position)})`);
    await phone.signIn(client.login);
    phones[role] = phone;
  }
  return phones;
}

async function pressInOrder(phone, labels) {
  for (const label of labels) {
    await phone.press(label);
  }
}

async function runOnline(phone, runActions) {
  await runActions();
  await phone.waitForSync();
}

async function runOfflineThenSync(phone, runActions) {
  await phone.setFault('offline');
  await runActions();
  await phone.setFault('offline', false);
  await phone.waitForSync();
}

function enterDeliveryCode(phone, t, deliveryCode) {
  return phone.fill(t('delivery.code'), deliveryCode);
}

/** Only the server can check the code, so the offline proof is a photo. */
async function addDeliveryPhoto(phone, t) {
  await phone.press(t('common.addPhoto'));
  await phone.pickFile(t('common.chooseFromGallery'), createSamplePhoto());
}

/** Reopens the app, and follows the inbox's notification of this type. */
async function openNotification(phone, t, type) {
  await phone.restartApp();
  await phone.press(t('notifications.title'));
  await phone.press(new RegExp(t(`notifications.types.${type}`)));
}

async function requestRepair({ t, runStep, customer }) {
  await customer.press(t('common.tabs.Find'), 'tab');
  await customer.press(t('changes.requestService'));
  await runStep(customer, async () => {
    await customer.fill(t('finder.problem'), PROBLEM);
    await customer.press(t('finder.sendRequest'));
    await customer.findText(t('jobs.customerHeadlines.requested'));
  });
}

async function inspectVehicle({ t, runStep, owner, mechanic }) {
  await openNotification(owner, t, 'job_requested');
  await owner.press(new RegExp(t('changes.assignMechanic')));
  await runStep(owner, () => owner.press(/Eric/));

  await openNotification(mechanic, t, 'job_assigned');
  await mechanic.press(new RegExp(t('inspections.notSigned')));
  await runStep(mechanic, async () => {
    await mechanic.press(t('inspections.results.fail'), 'radio');
    await pressInOrder(mechanic, [
      t('inspections.restAreOk'),
      t('inspections.signAndSend'),
      t('changes.signInspection'),
    ]);
    await mechanic.findText(t('inspections.verdicts.fail'));
    await mechanic.press(t('common.back'));
  });
}

async function quoteAndApprove({ t, runStep, owner, customer }) {
  await runStep(owner, async () => {
    await pressInOrder(owner, [t('jobs.actions.writeQuote'), t('billing.addLine.part')]);
    await owner.fill(t('billing.description'), 'pad');
    await pressInOrder(owner, [
      new RegExp(PART_NAME),
      t('billing.saveLine'),
      t('billing.sendToCustomer'),
    ]);
  });

  const approveLabel = t('billing.approveAmount', { amount: 23_600 });
  await customer.findText(approveLabel);
  await runStep(customer, () => customer.press(approveLabel));
}

async function orderMissingPart({ t, runStep, owner, retailer }) {
  await pressInOrder(owner, [t('stock.order'), t('marketplace.addAmountToCart', { amount: 5000 })]);
  await runStep(owner, async () => {
    await owner.press(t('orders.fulfilments.delivery'), 'radio');
    await owner.press(t('orders.sendAmount', { amount: 5000 }));
  });

  await openNotification(retailer, t, 'order_sent');
  await retailer.findText(PART_NAME);
  await runStep(retailer, () =>
    pressInOrder(retailer, [t('changes.acceptOrder'), t('changes.packOrder')]),
  );
}

async function pickUpPart({ t, runStep, retailer, driver }) {
  await driver.press(t('delivery.offline'), 'switch');
  await retailer.press(t('delivery.findDriver'));
  await retailer.fill(t('delivery.fee'), '2500');
  await retailer.press(t('delivery.sendOffer'));
  await pressInOrder(driver, [
    t('notifications.title'),
    new RegExp(t('notifications.types.offer_received')),
    t('delivery.accept'),
  ]);
  await driver.findText(t('delivery.confirmations.pickup'));
  await openNotification(retailer, t, 'trip_accepted');
  await retailer.findText(t('delivery.takenByDriver'));
  await runStep(driver, () => driver.press(t('delivery.confirmations.pickup')));
}

async function dropOffPart({ t, runStep, enterProof, owner, driver }) {
  await openNotification(owner, t, 'order_out_for_delivery');
  const deliveryCode = await owner.findText(/^\d{4}$/);
  await runStep(driver, async () => {
    await driver.press(t('delivery.confirmations.dropoff'));
    await enterProof(driver, t, deliveryCode);
    await pressInOrder(driver, [t('delivery.completeDelivery'), t('common.done')]);
  });
}

async function repairAndInvoice({ t, runStep, owner, mechanic }) {
  await runStep(mechanic, () =>
    pressInOrder(mechanic, [t('changes.startWork'), t('changes.markJobReady')]),
  );

  // The order links to the job that it was bought for.
  await pressInOrder(owner, [new RegExp(PROBLEM), t('jobs.actions.writeInvoice')]);
  await runStep(owner, () => owner.press(t('changes.sendInvoice')));
}

async function payAndReview({ t, runStep, owner, customer }) {
  await customer.press(t('payments.payAmount', { amount: 23_600 }));
  await runStep(customer, async () => {
    await customer.fill(t('payments.referenceLabels.mobile_money'), '18273645090');
    await customer.press(t('payments.record'));
  });

  await owner.press(t('payments.review'));
  await runStep(owner, async () => {
    await pressInOrder(owner, [t('changes.confirmPayment'), t('changes.completeJob')]);
    await owner.press(t('jobs.monthCount', { count: 3 }), 'radio');
    await owner.press(t('changes.completeJob'));
  });

  await customer.press(t('reviews.stars', { count: 5 }), 'radio');
  await runStep(customer, async () => {
    await customer.press(t('reviews.send'));
    await customer.findText(new RegExp(t('reviews.yourReview')));
  });
}

async function settleEarnings({ t, runStep, retailer, driver }) {
  await driver.press(t('common.tabs.Earnings'), 'tab');
  await runStep(driver, () => driver.press(t('changes.requestSettlement')));

  await openNotification(retailer, t, 'settlement_requested');
  await retailer.fill(t('payments.referenceLabels.mobile_money'), '18273645091');
  await runStep(retailer, () => retailer.press(t('changes.paySettlement')));

  await openNotification(driver, t, 'settlement_paid');
  await driver.findText('18273645091');
}

const STAGES = [
  requestRepair,
  inspectVehicle,
  quoteAndApprove,
  orderMissingPart,
  pickUpPart,
  dropOffPart,
  repairAndInvoice,
  payAndReview,
  settleEarnings,
];

it.each([
  { language: 'en', network: 'a steady', runStep: runOnline, enterProof: enterDeliveryCode },
  {
    language: 'rw',
    network: 'an intermittent',
    runStep: runOfflineThenSync,
    enterProof: addDeliveryPhoto,
  },
])(
  'takes five roles from request to settlement in $language on $network network',
  async ({ language, runStep, enterProof }) => {
    const accounts = await createAccounts();
    const { garageId: businessId, retailerId } = accounts;
    const context = {
      ...(await openPhones(accounts, language)),
      t: createI18n(language).t,
      runStep,
      enterProof,
    };

    for (const runStage of STAGES) {
      await runStage(context);
    }

    expect({
      jobs: await fetchServerRecords('jobs', { businessId }),
      invoices: await fetchServerRecords('invoices', { businessId }),
      parts: await fetchServerRecords('parts', { businessId }),
      reviews: await fetchServerRecords('publicReviews', { businessId }),
      orders: await fetchServerRecords('orders', { retailerId }),
      settlements: await fetchServerRecords('settlements', { retailerId }),
    }).toMatchObject({
      jobs: [{ status: 'completed' }],
      invoices: [{ status: 'paid', paidAmount: 23_600 }],
      parts: [{ qty: 0 }],
      reviews: [{ rating: 5 }],
      orders: [{ status: 'delivered', total: 5000 }],
      settlements: [{ status: 'paid', amount: 2500 }],
    });
  },
  300_000,
);
