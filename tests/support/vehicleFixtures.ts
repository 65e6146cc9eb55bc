import { createVehicleFields } from '../../dev/client/factories';
import { createFuelEntryFields } from '../../dev/client/vehicleFactories';

/** Returns the records of a vehicle that was added on 1 January 2027 at 10,000 km. */
export function createVehicleRecords({ vehicle = {}, ...records } = {}) {
  return {
    vehicle: createVehicleFields({
      id: 'vehicle',
      odometerKm: 10_000,
      createdAt: Date.parse('2027-01-01T10:00:00+02:00'),
      ...vehicle,
    }),
    fuelEntries: [],
    documents: [],
    serviceRecords: [],
    storedAlerts: [],
    jobs: [],
    scans: [],
    ...records,
  };
}

export function createCompletedJob(date, overrides = {}) {
  const completedAt = Date.parse(`${date}T12:00:00+02:00`);
  return {
    id: 'job',
    status: 'completed',
    createdAt: completedAt,
    completedAt,
    timeline: [],
    odometerKm: null,
    countsAsService: true,
    warrantyEndsOn: null,
    inspectionSummary: null,
    ...overrides,
  };
}

export function createFillUp(date, odometerKm, litres = 40, overrides = {}) {
  return createFuelEntryFields({ id: `km${odometerKm}`, date, odometerKm, litres, ...overrides });
}
