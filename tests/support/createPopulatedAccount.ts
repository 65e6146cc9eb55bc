import { randomInt } from 'node:crypto';
import { completeTrip, offerTrip } from '../../dev/client/deliveryFactories';
import { addBusiness, addVehicle, createLineItem } from '../../dev/client/factories';
import { addStaffMember, createWalkInInput } from '../../dev/client/garageFactories';
import { runOrder } from '../../dev/client/runOrder';
import { runRepair } from '../../dev/client/runRepair';
import { addPart, addRetailer } from '../../dev/client/stockFactories';
import { createFuelEntryFields } from '../../dev/client/vehicleFactories';
import { createSamplePhoto } from '../../dev/seed/createSamplePhoto';
import { ROLES } from '../../domain/account/roles';
import { getOwnedBusinessIds } from '../../domain/records/scopes';
import { savePresence, saveTripPosition } from '../../src/services/delivery/positionWrites';
import { createId } from '../../src/utils/createId';
import { createPackedOrder } from './deliveryFixtures';
import { sendTestMessage } from './messagingFixtures';
import { createTestAccount } from './testClients';

async function addCustomerData(person, { garage, shop }, vehicleId) {
  const repair = { ...garage, customer: person, vehicleId };
  const completedRepair = await runRepair(repair, 'completed');
  const openRepair = await runRepair(repair, 'quoted');
  await person.runCommand('reviewJob', {
    jobId: completedRepair.jobId,
    rating: 5,
    comment: 'Good',
  });
  const scan = {
    codes: [{ code: 'P0133', description: '', statuses: ['manual'] }],
    readout: null,
    odometerKm: 130_000,
  };
  await garage.owner.runCommand('attachScan', {
    ...scan,
    jobId: openRepair.jobId,
    scanId: createId(),
  });
  await person.account.keyring.publishKey();
  await sendTestMessage(person, { jobId: openRepair.jobId }, 'Muraho');
  await person.account.messenger.saveReceipt(`job_${openRepair.jobId}`, 'read', Date.now());

  const fileId = await person.account.files.importFile(createSamplePhoto());
  const fieldsByCollection = {
    fuelEntries: createFuelEntryFields({ vehicleId }),
    documents: { type: 'insurance', title: null, fileId, expiresOn: null, createdAt: 0 },
    serviceRecords: {
      date: '2027-01-01',
      description: 'Oil',
      providerName: null,
      odometerKm: null,
      cost: null,
      countsAsService: true,
    },
    healthAlerts: {
      kind: 'problem',
      code: null,
      description: 'Noise',
      jobId: null,
      resolved: false,
      createdAt: 0,
    },
    vehicleScans: { ...scan, at: 0 },
  };
  for (const [collection, fields] of Object.entries(fieldsByCollection)) {
    await person.saveRecord(collection, { ...fields, id: createId(), vehicleId });
  }
  await person.waitForUploads();
  const orderId = await runOrder({ buyer: person, shop, qtyBySku: { 'BP-0465': 1 } }, 'accepted');
  return {
    invoiceId: completedRepair.invoiceId,
    reviewedJobId: completedRepair.jobId,
    openJobId: openRepair.jobId,
    orderId,
    fileId,
  };
}

async function addMechanicData(person, { garage: { owner, businessId } }) {
  const staffId = createId();
  await owner.runCommand('saveStaffMember', {
    id: staffId,
    businessId,
    name: person.login.name,
    title: '',
  });
  const { code } = await owner.account.callFunction('createStaffInvite', { staffId });
  await person.account.callFunction('joinGarage', { code });
  await person.waitForDownload();

  const walkIn = createWalkInInput(businessId);
  const items = [
    { id: 'pads', category: 'brakes', label: 'Pads', result: 'ok', note: '', photoIds: [] },
  ];
  await person.runCommand('createWalkInJob', walkIn);
  await owner.runCommand('assignMechanic', { jobId: walkIn.jobId, staffId });
  await person.runCommand('signInspection', {
    jobId: walkIn.jobId,
    inspectionId: createId(),
    items,
  });
}

async function addDriverData(person, { garage, shop, position, orderId }, vehicleId) {
  await savePresence(person.account.connection, vehicleId, position);
  const tripId = await offerTrip(shop, orderId);
  await person.account.callFunction('acceptTrip', { tripId });
  await completeTrip(person, tripId);
  await person.runCommand('requestSettlement', {});

  const order = {
    buyer: garage.owner,
    garageId: garage.businessId,
    shop,
    fulfilment: 'delivery',
    qtyBySku: { 'BP-0465': 1 },
  };
  const activeTripId = await offerTrip(shop, await runOrder(order, 'packed'));
  await person.account.callFunction('acceptTrip', { tripId: activeTripId });
  await person.runCommand('confirmPickup', { tripId: activeTripId });
  await saveTripPosition(person.account.connection, activeTripId, position);
  return activeTripId;
}

async function addOwnerData(person, { garage }) {
  const business = {
    owner: person,
    businessId: await addBusiness(person, { phone: person.login.phone }),
  };
  const { businessId } = business;
  const partId = await addPart(business, { cost: 3000 });
  const staffId = await addStaffMember(person, businessId, 'Jean', '');
  await person.runCommand('saveShift', {
    shiftId: createId(),
    staffId,
    date: '2027-01-04',
    startMinute: 480,
    endMinute: 1020,
  });
  await person.runCommand('saveService', {
    id: createId(),
    businessId,
    name: 'Vidange',
    lines: [createLineItem()],
  });
  await person.runCommand('recordCounterSale', {
    saleId: createId(),
    businessId,
    method: 'cash',
    lines: [{ partId, name: 'Brake pad set', qty: 1, unitPrice: 5000 }],
  });
  await runRepair(
    { ...business, customer: garage.customer, vehicleId: await addVehicle(garage.customer) },
    'paid',
  );
  await addPart(await addRetailer(person, { phone: person.login.phone }), { isListed: true });
  return businessId;
}

/** Returns one account that has acted in all five roles, with the unique values that identify its person. */
export async function createPopulatedAccount() {
  const [name, plate, vin] = [
    `Name ${createId()}`,
    createId().toUpperCase(),
    createId().toUpperCase(),
  ];
  const person = await createTestAccount({
    name,
    phone: `+25078${randomInt(1_000_000, 8_000_000)}`,
    roles: [...ROLES],
  });
  const vehicleId = await addVehicle(person, { plate, vin });
  const parties = await createPackedOrder();
  parties.garage.customer = await createTestAccount();

  const customerIds = await addCustomerData(person, parties, vehicleId);
  await addMechanicData(person, parties);
  const activeTripId = await addDriverData(person, parties, vehicleId);
  const businessId = await addOwnerData(person, parties);
  await person.waitForUploads();

  const { garage, shop } = parties;
  const ownedBusinessIds = getOwnedBusinessIds(person.account.sync.state.values.getValue().scopes);
  const partyIds = [
    ...[person, garage.owner, garage.customer, shop.owner].map(client => client.account.id),
    ...ownedBusinessIds,
    garage.businessId,
    shop.businessId,
  ];
  const { email, phone } = person.login;
  return {
    ...customerIds,
    person,
    uid: person.account.id,
    businessId,
    activeTripId,
    garage: parties.garage,
    ownedBusinessIds,
    partyIds,
    personalValues: [name, email, phone, plate, vin],
  };
}
