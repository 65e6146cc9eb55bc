import { useNavigation, useRoute, type NavigationProp } from '@react-navigation/native';
import { memo, useDeferredValue, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Job } from '../../../domain/jobs/job';
import { isOpenJobStatus } from '../../../domain/jobs/jobStatus';
import { IconButton } from '../../components/controls/IconButton';
import { NoResultsState } from '../../components/feedback/NoResultsState';
import { QueryBoundary } from '../../components/feedback/QueryBoundary';
import { Skeleton } from '../../components/feedback/Skeleton';
import { SearchField } from '../../components/forms/SearchField';
import { Column } from '../../components/layout/Column';
import { VirtualList } from '../../components/layout/VirtualList';
import { Screen } from '../../components/screen/Screen';
import { useAccount } from '../../hooks/useAccount';
import { useIdentity } from '../../hooks/useIdentity';
import type { TabParams } from '../../navigation/routes';
import type { TabRoute } from '../../navigation/tabs';
import { BusinessSetupPrompt } from '../Business/components/BusinessSetupPrompt';
import { JobCard } from './components/JobCard';
import { JobFilterRow } from './components/JobFilterRow';
import { NoJobsState } from './components/NoJobsState';
import { ANY_MECHANIC, filterJobsByMechanic, filterJobsByStatus, searchJobs } from './filterJobs';
import { useGarageJobs } from './hooks/useGarageJobs';

const JobResults = memo(function JobResultsContent({
  jobs,
  query,
}: {
  jobs: Job[];
  query: string;
}) {
  const { sync } = useAccount();
  return (
    <VirtualList
      items={jobs}
      pagingKey={query}
      renderItem={job => <JobCard job={job} partyName={job.customerName} />}
      emptyState={<NoResultsState />}
      onRefresh={() => sync.restartTransfers()}
    />
  );
});

function JobList({ jobs, hasHistory }: { jobs: Job[]; hasHistory: boolean }) {
  const { t } = useTranslation();
  const navigation = useNavigation<NavigationProp<TabParams, 'Jobs'>>();
  const { filter = 'open', mechanicFilter = ANY_MECHANIC } =
    useRoute<TabRoute<'Jobs'>>().params ?? {};
  const [searchText, setSearchText] = useState('');
  // The typed character renders first, and a further keystroke interrupts the list's render.
  const query = useDeferredValue(searchText.trim());

  const needsHistory = query !== '' || (filter !== 'open' && !isOpenJobStatus(filter));
  // A search covers every job, whatever the filters.
  const visibleJobs = useMemo(
    () =>
      query
        ? searchJobs(jobs, query)
        : filterJobsByStatus(filterJobsByMechanic(jobs, mechanicFilter), filter),
    [jobs, query, mechanicFilter, filter],
  );

  if (hasHistory && jobs.length === 0) {
    return <NoJobsState title={t('jobs.emptyTitle')} />;
  }
  return (
    <>
      <Column gap="xs">
        <SearchField
          placeholder={t('jobs.searchPlaceholder')}
          value={searchText}
          onChangeText={setSearchText}
        />
        {!query && (
          <JobFilterRow
            jobs={jobs}
            statusFilter={filter}
            mechanicFilter={mechanicFilter}
            onChange={navigation.setParams}
          />
        )}
      </Column>
      {needsHistory && !hasHistory ? <Skeleton /> : <JobResults query={query} jobs={visibleJobs} />}
    </>
  );
}

function GarageJobs({ businessId }: { businessId: string }) {
  const query = useGarageJobs(businessId);
  return (
    <QueryBoundary query={query}>
      {jobs => <JobList jobs={jobs} hasHistory={query.hasHistory} />}
    </QueryBoundary>
  );
}

export function JobListScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { business } = useIdentity();

  return (
    <Screen
      title={t('common.tabs.Jobs')}
      isScrollable={!business}
      actions={
        business && (
          <IconButton
            icon="add"
            accessibilityLabel={t('jobs.newJob')}
            onPress={() => navigation.navigate('NewJob')}
          />
        )
      }
    >
      {business ? <GarageJobs businessId={business.id} /> : <BusinessSetupPrompt />}
    </Screen>
  );
}
