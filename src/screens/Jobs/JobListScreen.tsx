import { useNavigation, useRoute, type NavigationProp } from '@react-navigation/native';
import { memo, useDeferredValue, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getLastEventTime, type Job } from '../../../domain/jobs/job';
import { IconButton } from '../../components/controls/IconButton';
import { NoResultsState } from '../../components/feedback/NoResultsState';
import { QueryBoundary } from '../../components/feedback/QueryBoundary';
import { SearchField } from '../../components/forms/SearchField';
import { Column } from '../../components/layout/Column';
import { VirtualList } from '../../components/layout/VirtualList';
import { Screen } from '../../components/screen/Screen';
import { useAccount } from '../../hooks/useAccount';
import { useIdentity } from '../../hooks/useIdentity';
import { useRecords } from '../../hooks/useRecords';
import type { TabParams } from '../../navigation/routes';
import type { TabRoute } from '../../navigation/tabs';
import { sortDescending } from '../../utils/sortDescending';
import { BusinessSetupPrompt } from '../Business/components/BusinessSetupPrompt';
import { JobCard } from './components/JobCard';
import { JobFilterRow } from './components/JobFilterRow';
import { NoJobsState } from './components/NoJobsState';
import { ANY_MECHANIC, filterJobsByMechanic, filterJobsByStatus, searchJobs } from './filterJobs';

const JobResults = memo(function JobResultsContent({ jobs }: { jobs: Job[] }) {
  const { sync } = useAccount();
  return (
    <VirtualList
      items={jobs}
      renderItem={job => <JobCard job={job} partyName={job.customerName} />}
      emptyState={<NoResultsState />}
      onRefresh={() => sync.restartTransfers()}
    />
  );
});

function JobList({ jobs }: { jobs: Job[] }) {
  const { t } = useTranslation();
  const navigation = useNavigation<NavigationProp<TabParams, 'Jobs'>>();
  const { filter = 'open', mechanicFilter = ANY_MECHANIC } =
    useRoute<TabRoute<'Jobs'>>().params ?? {};
  const [searchText, setSearchText] = useState('');
  // The typed character renders first, and a further keystroke interrupts the list's render.
  const query = useDeferredValue(searchText.trim());

  const sortedJobs = useMemo(() => sortDescending(jobs, getLastEventTime), [jobs]);
  // A search covers every job, whatever the filters.
  const visibleJobs = useMemo(
    () =>
      query
        ? searchJobs(sortedJobs, query)
        : filterJobsByStatus(filterJobsByMechanic(sortedJobs, mechanicFilter), filter),
    [sortedJobs, query, mechanicFilter, filter],
  );

  if (jobs.length === 0) {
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
            jobs={sortedJobs}
            statusFilter={filter}
            mechanicFilter={mechanicFilter}
            onChange={navigation.setParams}
          />
        )}
      </Column>
      <JobResults jobs={visibleJobs} />
    </>
  );
}

function GarageJobs({ businessId }: { businessId: string }) {
  const query = useRecords('jobs', { where: { businessId } });
  return <QueryBoundary query={query}>{jobs => <JobList jobs={jobs} />}</QueryBoundary>;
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
