import { useTranslation } from 'react-i18next';
import { formatPhone } from '../../../../domain/input/phoneNumber';
import type { Job } from '../../../../domain/jobs/job';
import { Avatar } from '../../../components/content/Avatar';
import { PlateBadge } from '../../../components/content/PlateBadge';
import { IconButton } from '../../../components/controls/IconButton';
import { ListCard } from '../../../components/layout/ListCard';
import { ListRow } from '../../../components/layout/ListRow';
import { VEHICLE_ICONS } from '../../../constants/icons';
import { useDialer } from '../../../hooks/useDialer';
import { useJobViewer } from '../../../hooks/useJobViewer';

export function JobPartiesCard({ job }: { job: Job }) {
  const { t } = useTranslation();
  const dialPhone = useDialer();
  const isCustomer = useJobViewer(job) === 'customer';
  const name = isCustomer ? job.businessName : job.customerName;
  const phone = isCustomer ? job.businessPhone : job.customerPhone;

  return (
    <ListCard>
      <ListRow
        icon={VEHICLE_ICONS[job.vehicleType]}
        title={job.vehicleName}
        subtitle={
          job.mechanicName
            ? t('jobs.mechanicName', { name: job.mechanicName })
            : t('jobs.noMechanic')
        }
        trailing={<PlateBadge plate={job.plate} />}
      />
      <ListRow
        leading={<Avatar name={name} />}
        title={name}
        subtitle={formatPhone(phone)}
        trailing={
          <IconButton
            icon="call-outline"
            tone="brand"
            accessibilityLabel={t('common.callName', { name })}
            onPress={() => dialPhone(phone)}
          />
        }
      />
    </ListCard>
  );
}
