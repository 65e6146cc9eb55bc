import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { StaffMember } from '../../../domain/staff/staffMember';
import { Avatar } from '../../components/content/Avatar';
import { IconButton } from '../../components/controls/IconButton';
import { EmptyState } from '../../components/feedback/EmptyState';
import { QueryBoundary } from '../../components/feedback/QueryBoundary';
import { ListCard } from '../../components/layout/ListCard';
import { ListRow } from '../../components/layout/ListRow';
import { SectionTitle } from '../../components/layout/SectionTitle';
import { Screen } from '../../components/screen/Screen';
import { useRecords } from '../../hooks/useRecords';
import { BusinessScreen } from '../Business/components/BusinessScreen';
import { PerformanceSection } from './components/PerformanceSection';
import { ScheduleSection } from './components/ScheduleSection';
import { StaffMemberSheet } from './components/StaffMemberSheet';
import { UnassignedJobsSection } from './components/UnassignedJobsSection';

function FormerStaffSection({ members }: { members: StaffMember[] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <>
      <SectionTitle title={t('staff.former')} />
      <ListCard>
        {members.map(member => (
          <ListRow
            key={member.id}
            leading={<Avatar name={member.name} tone="neutral" />}
            title={member.name}
            subtitle={member.title}
            onPress={() => navigation.navigate('StaffMember', { staffId: member.id })}
          />
        ))}
      </ListCard>
    </>
  );
}

function StaffOverview({ businessId }: { businessId: string }) {
  const { t } = useTranslation();
  const query = useRecords('staffMembers', { where: { businessId } });
  const [isAdding, setIsAdding] = useState(false);
  const addAction = { label: t('staff.add'), onPress: () => setIsAdding(true) };

  function renderMembers(members: StaffMember[]) {
    const sortedMembers = [...members].sort((first, second) =>
      first.name.localeCompare(second.name),
    );
    const activeMembers = sortedMembers.filter(member => member.active);
    const formerMembers = sortedMembers.filter(member => !member.active);
    return (
      <>
        {activeMembers.length === 0 ? (
          <EmptyState
            icon="people"
            title={t('staff.emptyTitle')}
            message={t('staff.emptyMessage')}
            action={addAction}
          />
        ) : (
          <>
            <ScheduleSection businessId={businessId} members={activeMembers} />
            <UnassignedJobsSection businessId={businessId} />
            <PerformanceSection businessId={businessId} members={activeMembers} />
          </>
        )}
        {formerMembers.length > 0 && <FormerStaffSection members={formerMembers} />}
      </>
    );
  }

  return (
    <Screen
      title={t('staff.title')}
      actions={
        <IconButton
          icon="person-add-outline"
          accessibilityLabel={addAction.label}
          onPress={addAction.onPress}
        />
      }
    >
      <QueryBoundary query={query}>{renderMembers}</QueryBoundary>
      {isAdding && <StaffMemberSheet businessId={businessId} onClose={() => setIsAdding(false)} />}
    </Screen>
  );
}

export function StaffScreen() {
  const { t } = useTranslation();
  return (
    <BusinessScreen title={t('staff.title')}>
      {business => <StaffOverview businessId={business.id} />}
    </BusinessScreen>
  );
}
