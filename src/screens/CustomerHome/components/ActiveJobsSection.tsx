import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { QueryBoundary } from '../../../components/feedback/QueryBoundary';
import { Skeleton } from '../../../components/feedback/Skeleton';
import { ListCard } from '../../../components/layout/ListCard';
import { ListRow } from '../../../components/layout/ListRow';
import { SectionTitle } from '../../../components/layout/SectionTitle';
import { useAccount } from '../../../hooks/useAccount';
import { useActiveJobs } from '../hooks/useActiveJobs';
import { ActiveJobCard } from './ActiveJobCard';

export function ActiveJobsSection({ hasVehicles }: { hasVehicles: boolean }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isGuest } = useAccount();
  const query = useActiveJobs();

  // An account without vehicles keeps the section, since it links to the jobs of deleted vehicles.
  if (isGuest && !hasVehicles) {
    return null;
  }
  return (
    <>
      <SectionTitle
        title={t('vehicles.activeJobs')}
        action={{ label: t('vehicles.history'), onPress: () => navigation.navigate('JobHistory') }}
      />
      <QueryBoundary query={query} skeleton={<Skeleton count={1} />}>
        {activeJobs =>
          activeJobs.length > 0 ? (
            activeJobs.map(details => <ActiveJobCard key={details.job.id} details={details} />)
          ) : (
            <ListCard>
              <ListRow
                icon="construct-outline"
                tone="neutral"
                title={t('vehicles.noActiveJobs')}
                subtitle={t('vehicles.noActiveJobsMessage')}
                onPress={() => navigation.navigate('Tabs', { screen: 'Find' })}
              />
            </ListCard>
          )
        }
      </QueryBoundary>
    </>
  );
}
