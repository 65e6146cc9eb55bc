import type { DiagnosticScan } from '../../../domain/obd/scan';
import { sortDescending } from '../../utils/sortDescending';
import { LocalDatabase } from '../cache/LocalDatabase';

/** Returns the owner's and the garages' scans, newest first. */
export async function loadVehicleScans(
  database: LocalDatabase,
  vehicleId: string,
): Promise<DiagnosticScan[]> {
  const query = { where: { vehicleId } };
  const scanLists = await Promise.all([
    database.queryRecords('vehicleScans', query),
    database.queryRecords('garageScans', query),
  ]);
  return sortDescending(scanLists.flat(), scan => scan.at);
}
