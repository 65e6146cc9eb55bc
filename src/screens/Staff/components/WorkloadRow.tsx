import { useTranslation } from 'react-i18next';
import type { StaffWorkload } from '../../../../domain/staff/getStaffWorkloads';
import { Avatar } from '../../../components/content/Avatar';
import { IconCircle } from '../../../components/content/IconCircle';
import { Pill } from '../../../components/content/Pill';
import { ListRow } from '../../../components/layout/ListRow';
import { Row } from '../../../components/layout/Row';
import { useFormatters } from '../../../hooks/useFormatters';
import { joinDetails } from '../../../utils/joinDetails';
import { preventWrapping } from '../../../utils/preventWrapping';
import { formatShiftHours } from '../formatShiftHours';

interface WorkloadRowProps {
  workload: StaffWorkload;
  isAssigned?: boolean;
  onPress(): void;
}

export function WorkloadRow({
  workload: { member, todayShifts, isOnShift, jobCount },
  isAssigned,
  onPress,
}: WorkloadRowProps) {
  const { t } = useTranslation();
  const formatters = useFormatters();

  return (
    <ListRow
      leading={
        isAssigned ? <IconCircle icon="checkmark" tone="gradient" /> : <Avatar name={member.name} />
      }
      title={member.name}
      subtitle={joinDetails(
        isAssigned && t('staff.assigned'),
        formatShiftHours(formatters, todayShifts) || t('staff.dayOff'),
        preventWrapping(t('jobs.jobCount', { count: jobCount })),
      )}
      onPress={onPress}
    >
      {isOnShift && (
        <Row>
          <Pill tone="success" label={t('staff.onShift')} />
        </Row>
      )}
    </ListRow>
  );
}
