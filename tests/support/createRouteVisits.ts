import { addStaffMember, createWalkInInput } from '../../dev/client/garageFactories';
import { runOrder } from '../../dev/client/runOrder';
import { waitUntil } from '../../dev/client/waitUntil';
import { createPopulatedAccount } from './createPopulatedAccount';
import { fetchServerRecord, fetchServerRecords } from './serverRecords';

/** Returns an account with data in all five roles, and per role the parameters of each route to visit. */
export async function createRouteVisits() {
  const {
    person,
    businessId,
    openJobId,
    orderId,
    garage: otherGarage,
  } = await createPopulatedAccount();
  const walkIn = createWalkInInput(businessId, { description: 'Vidange' });
  await person.runCommand('createWalkInJob', walkIn);
  const staffId = await addStaffMember(person, businessId, 'Eric', '');

  const findFirstRecord = (collection, where) =>
    waitUntil(async () => (await person.account.database.queryRecords(collection, { where }))[0]);
  const findFirstId = async (collection, where) => (await findFirstRecord(collection, where)).id;
  const vehicleId = await findFirstId('vehicles');
  const retailerId = await findFirstId('businesses', { kind: 'retailer' });
  const garage = await fetchServerRecord('directoryEntries', businessId);
  const retailer = { ...(await fetchServerRecord('directoryEntries', retailerId)), distanceKm: 2 };
  const [listing] = await fetchServerRecords('listings', { retailerId });
  const packedOrderId = await runOrder(
    {
      buyer: otherGarage.owner,
      garageId: otherGarage.businessId,
      shop: { owner: person, businessId: retailerId },
      fulfilment: 'delivery',
      qtyBySku: { 'BP-0465': 1 },
    },
    'packed',
  );
  const newJob = { jobId: walkIn.jobId };
  const paidJob = { jobId: await findFirstId('jobs', { businessId, status: 'ready' }) };
  const garageVehicle = { garageVehicleId: walkIn.vehicle.id };

  const visitsByRole = {
    customer: {
      SyncStatus: undefined,
      Profile: undefined,
      Privacy: undefined,
      AccountDeletion: undefined,
      Notifications: undefined,
      NotificationSettings: undefined,
      Thread: { subject: { jobId: openJobId } },
      JobDetail: { jobId: openJobId },
      JobHistory: undefined,
      ClaimVehicle: undefined,
      VehicleDetail: { vehicleId },
      VehicleForm: { vehicleId },
      DocumentDetail: { documentId: await findFirstId('documents') },
      DocumentForm: { vehicleId },
      GarageFinder: { draft: { vehicleId } },
      GarageDetail: { garage, distanceKm: 2 },
      ServiceRequest: { garage },
      ObdScan: { vehicleId },
      ScanDetail: { scanId: await findFirstId('vehicleScans') },
      Order: { orderId },
      OrderPayment: { orderId },
      Purchases: undefined,
    },
    owner: {
      BusinessSetup: { kind: 'garage' },
      BusinessProfile: undefined,
      BusinessEditor: { section: 'payments' },
      NewJob: undefined,
      JobDetail: paidJob,
      JobEditor: newJob,
      JobUpdate: newJob,
      JobCompletion: paidJob,
      Rework: paidJob,
      InspectionEditor: newJob,
      InspectionReport: { jobId: (await findFirstRecord('inspections')).jobId },
      QuoteEditor: newJob,
      InvoiceEditor: paidJob,
      JobPayment: paidJob,
      SavedServiceList: undefined,
      SavedServiceEditor: { lines: [] },
      CustomerList: undefined,
      CustomerDetail: garageVehicle,
      CustomerEditor: garageVehicle,
      Staff: undefined,
      StaffMember: { staffId },
      Reports: undefined,
      Debtors: undefined,
      PartDetail: { partId: await findFirstId('parts', { businessId }) },
      PartForm: { businessId },
      Marketplace: undefined,
      RetailerCatalogue: { retailer },
      Listing: { offer: { ...listing, retailer } },
      Reorder: { businessId },
    },
    mechanic: { JoinGarage: undefined },
    driver: {
      Trip: undefined,
      Settlements: undefined,
      Settlement: { settlementId: await findFirstId('settlements') },
    },
    retailer: {
      PartImport: { businessId: retailerId },
      CounterSale: { businessId: retailerId },
      SalesReport: { businessId: retailerId },
      Dispatch: { orderId: packedOrderId },
    },
  };
  return { person, visitsByRole };
}
