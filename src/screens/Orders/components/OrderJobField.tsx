import { useTranslation } from 'react-i18next';
import { getLastEventTime } from '../../../../domain/jobs/job';
import { OptionField } from '../../../components/forms/OptionField';
import { useRecords } from '../../../hooks/useRecords';
import { joinDetails } from '../../../utils/joinDetails';
import { sortDescending } from '../../../utils/sortDescending';

const NO_JOB_VALUE = '';

interface OrderJobFieldProps {
  garageId: string;
  value: string | null;
  onChange(jobId: string | null): void;
}

export function OrderJobField({ garageId, value, onChange }: OrderJobFieldProps) {
  const { t } = useTranslation();
  const { data: jobs = [] } = useRecords('jobs', { view: 'open', where: { businessId: garageId } });

  return (
    <OptionField
      label={t('orders.orderedFor')}
      options={[
        { value: NO_JOB_VALUE, label: t('orders.forStock') },
        ...sortDescending(jobs, getLastEventTime).map(job => ({
          value: job.id,
          label: joinDetails(job.plate, job.vehicleName),
          description: job.description,
        })),
      ]}
      value={value ?? NO_JOB_VALUE}
      onChange={jobId => onChange(jobId === NO_JOB_VALUE ? null : jobId)}
    />
  );
}
