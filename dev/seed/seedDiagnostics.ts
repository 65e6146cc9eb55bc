import { getKigaliDate, MS_PER_DAY } from '../../domain/time/kigaliTime';
import {
  collectOdometerReadings,
  estimateOdometerKm,
  getCurrentOdometerKm,
} from '../../domain/vehicles/odometerReadings';
import { loadVehicleRecords } from '../../src/services/vehicles/loadVehicleRecords';
import { createId } from '../../src/utils/createId';
import { readSimulatedResult } from '../obd/scanSimulatedVehicle';
import { HEALTHY_CAR, LEGACY_CAR } from '../obd/simulatedVehicles';
import type { SeedContext } from './SeedContext';

/** Gives the customer's car a clean scan of her own, then a garage's scan that finds a code. */
export async function seedDiagnostics({ clients: { customer, owner }, setClockAge }: SeedContext) {
  const openJobs = await owner.account.database.queryRecords('jobs', {
    view: 'open',
    where: { customerId: customer.account.id },
  });
  const job = openJobs.find(candidate => candidate.vehicleType === 'car');
  if (!job) {
    throw new Error(`No open job on a car for customerId ${customer.account.id}`);
  }
  const vehicle = await customer.waitForRecord('vehicles', job.vehicleId);
  const readings = collectOdometerReadings(
    await loadVehicleRecords(customer.account.database, vehicle),
  );
  const ownScanAt = Date.now() - 45 * MS_PER_DAY;

  setClockAge(0);
  await customer.saveRecord('vehicleScans', {
    ...(await readSimulatedResult(HEALTHY_CAR)),
    id: createId(),
    vehicleId: vehicle.id,
    odometerKm: estimateOdometerKm(readings, getKigaliDate(ownScanAt)),
    at: ownScanAt,
  });
  await owner.runCommand('attachScan', {
    ...(await readSimulatedResult(LEGACY_CAR)),
    scanId: createId(),
    jobId: job.id,
    odometerKm: getCurrentOdometerKm(readings),
  });
}
