import { buildVehicleHistory } from '../../../../domain/history/buildVehicleHistory';
import { useLocalQuery } from '../../../hooks/useRecords';
import { loadVehicleScans } from '../../../services/obd/loadVehicleScans';

export function useVehicleHistory(vehicleId: string) {
  return useLocalQuery(
    ['vehicleHistory', vehicleId],
    ['jobs', 'invoices', 'serviceRecords', 'vehicleScans', 'garageScans'],
    async database => {
      const query = { where: { vehicleId } };
      const [jobs, serviceRecords, scans] = await Promise.all([
        database.queryRecords('jobs', query),
        database.queryRecords('serviceRecords', query),
        loadVehicleScans(database, vehicleId),
      ]);
      const invoices = await Promise.all(
        jobs.map(job => database.queryRecords('invoices', { where: { jobId: job.id } })),
      );
      return buildVehicleHistory({ jobs, serviceRecords, scans, invoices: invoices.flat() });
    },
  );
}
