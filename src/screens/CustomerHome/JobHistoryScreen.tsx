import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { getLastEventTime } from '../../../domain/jobs/job';
import { EmptyState } from '../../components/feedback/EmptyState';
import { QueryBoundary } from '../../components/feedback/QueryBoundary';
import { VirtualList } from '../../components/layout/VirtualList';
import { Screen } from '../../components/screen/Screen';
import { useAccount } from '../../hooks/useAccount';
import { useIdentity } from '../../hooks/useIdentity';
import { useRecords } from '../../hooks/useRecords';
import { sortDescending } from '../../utils/sortDescending';
import { JobCard } from '../Jobs/components/JobCard';

export function JobHistoryScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useRecords('jobs', { where: { customerId: useAccount().id } });
  const { role } = useIdentity();
  const findGarageAction = {
    label: t('finder.chooseGarage'),
    onPress: () => navigation.navigate('Tabs', { screen: 'Find' }, { pop: true }),
  };

  return (
    <Screen title={t('vehicles.history')} isScrollable={false}>
      <QueryBoundary query={query}>
        {jobs =>
          jobs.length === 0 ? (
            <EmptyState
              icon="time"
              title={t('vehicles.noHistoryTitle')}
              message={t('vehicles.noHistoryMessage')}
              action={role === 'customer' ? findGarageAction : undefined}
            />
          ) : (
            <VirtualList
              items={sortDescending(jobs, getLastEventTime)}
              renderItem={job => <JobCard job={job} partyName={job.businessName} />}
            />
          )
        }
      </QueryBoundary>
    </Screen>
  );
}
