import { buildVehicleHistory } from '../../../../domain/history/buildVehicleHistory';
import { useLocalQuery } from '../../../hooks/useRecords';

export function useVehicleHistory(vehicleId: string) {
  return useLocalQuery(
    ['vehicleHistory', vehicleId],
    ['jobs', 'invoices', 'serviceRecords'],
    async database => {
      const query = { where: { vehicleId } };
      const [jobs, serviceRecords] = await Promise.all([
        database.queryRecords('jobs', query),
        database.queryRecords('serviceRecords', query),
      ]);
      const invoices = await Promise.all(
        jobs.map(job => database.queryRecords('invoices', { where: { jobId: job.id } })),
      );
      return buildVehicleHistory({ jobs, serviceRecords, invoices: invoices.flat() });
    },
  );
}
