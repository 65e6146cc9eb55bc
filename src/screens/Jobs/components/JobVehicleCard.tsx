import type { Job } from '../../../../domain/jobs/job';
import { isOpenJobStatus } from '../../../../domain/jobs/jobStatus';
import { ListCard } from '../../../components/layout/ListCard';
import { useFormatters } from '../../../hooks/useFormatters';
import { useJobViewer } from '../../../hooks/useJobViewer';
import { VehiclePlateRow } from '../../Customers/components/VehiclePlateRow';
import { InspectionRow } from '../../Inspections/components/InspectionRow';

export function JobVehicleCard({ job }: { job: Job }) {
  const { formatDistance } = useFormatters();
  const canInspect = useJobViewer(job) !== 'customer' && isOpenJobStatus(job.status);

  return (
    <ListCard>
      <VehiclePlateRow
        type={job.vehicleType}
        name={job.vehicleName}
        plate={job.plate}
        subtitle={job.odometerKm === null ? undefined : formatDistance(job.odometerKm)}
      />
      {(job.inspectionSummary || canInspect) && <InspectionRow job={job} />}
    </ListCard>
  );
}
