import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListCard } from '../../../components/layout/ListCard';
import { ListRow } from '../../../components/layout/ListRow';
import { SectionTitle } from '../../../components/layout/SectionTitle';
import { WorkloadRow } from '../../Staff/components/WorkloadRow';
import { useStaffWorkloads } from '../../Staff/hooks/useStaffWorkloads';

export function TodayShiftsSection({ businessId }: { businessId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const workloads = useStaffWorkloads(businessId).data?.filter(
    ({ todayShifts }) => todayShifts.length > 0,
  );
  const openSchedule = () => navigation.navigate('Staff');

  if (!workloads) {
    return null;
  }
  return (
    <>
      <SectionTitle
        title={t('staff.todayShifts')}
        action={{ label: t('staff.schedule'), onPress: openSchedule }}
      />
      <ListCard>
        {workloads.map(workload => (
          <WorkloadRow
            key={workload.member.id}
            workload={workload}
            onPress={() => navigation.navigate('StaffMember', { staffId: workload.member.id })}
          />
        ))}
        {workloads.length === 0 && (
          <ListRow
            icon="calendar-outline"
            tone="neutral"
            title={t('staff.noShiftToday')}
            subtitle={t('staff.planWeek')}
            onPress={openSchedule}
          />
        )}
      </ListCard>
    </>
  );
}
