import { useTranslation } from 'react-i18next';
import { getVehicleName } from '../../../domain/vehicles/vehicle';
import { QueryScreen } from '../../components/screen/QueryScreen';
import { useIdentity } from '../../hooks/useIdentity';
import { useLocalQuery } from '../../hooks/useRecords';
import { useVehicleOverview } from '../../hooks/useVehicleOverview';
import type { RouteProps } from '../../navigation/routes';
import { loadVehicleScans } from '../../services/obd/loadVehicleScans';
import { joinDetails } from '../../utils/joinDetails';
import { ScanJobPicker } from './components/ScanJobPicker';
import { ScanSession } from './components/ScanSession';

function VehicleScan({ vehicleId }: { vehicleId: string }) {
  const { t } = useTranslation();
  const query = useVehicleOverview(vehicleId);
  return (
    <QueryScreen title={t('obd.title')} query={query}>
      {({ vehicle, odometerKm, readings }) => (
        <ScanSession
          target={{
            vehicleId,
            jobId: null,
            label: joinDetails(vehicle.plate, getVehicleName(vehicle)),
            vin: vehicle.vin,
            odometerKm,
            readings,
            canClearCodes: false,
          }}
        />
      )}
    </QueryScreen>
  );
}

function JobScan({ jobId }: { jobId: string }) {
  const { t } = useTranslation();
  const { business } = useIdentity();
  const query = useLocalQuery(['jobScanTarget', jobId], ['jobs', 'garageScans'], async database => {
    const job = await database.findRecord('jobs', jobId);
    return job && { job, scans: await loadVehicleScans(database, job.vehicleId) };
  });
  return (
    <QueryScreen title={t('obd.title')} query={query}>
      {({ job, scans }) => (
        <ScanSession
          target={{
            vehicleId: job.vehicleId,
            jobId,
            label: joinDetails(job.plate, job.vehicleName),
            // A walk-in's VIN is known only from earlier scans.
            vin: job.vin ?? scans.find(scan => scan.readout?.vin)?.readout?.vin ?? null,
            odometerKm:
              scans.find(scan => 'jobId' in scan && scan.jobId === jobId)?.odometerKm ??
              job.odometerKm,
            readings: [],
            canClearCodes: business?.id === job.businessId,
          }}
        />
      )}
    </QueryScreen>
  );
}

export function ObdScanScreen({ route, navigation }: RouteProps<'ObdScan'>) {
  const { jobId, vehicleId } = route.params ?? {};
  if (jobId) {
    return <JobScan key={jobId} jobId={jobId} />;
  }
  if (vehicleId) {
    return <VehicleScan key={vehicleId} vehicleId={vehicleId} />;
  }
  return <ScanJobPicker onSelect={job => navigation.setParams({ jobId: job.id })} />;
}
