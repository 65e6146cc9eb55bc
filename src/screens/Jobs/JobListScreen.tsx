import { useNavigation, useRoute, type NavigationProp } from '@react-navigation/native';
import { memo, useDeferredValue, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Job } from '../../../domain/jobs/job';
import { IconButton } from '../../components/controls/IconButton';
import { NoResultsState } from '../../components/feedback/NoResultsState';
import { QueryBoundary } from '../../components/feedback/QueryBoundary';
import { SearchField } from '../../components/forms/SearchField';
import { Column } from '../../components/layout/Column';
import { VirtualList } from '../../components/layout/VirtualList';
import { Screen } from '../../components/screen/Screen';
import { useIdentity } from '../../hooks/useIdentity';
import { useSyncRefresh } from '../../hooks/useSyncRefresh';
import type { TabParams } from '../../navigation/routes';
import type { TabRoute } from '../../navigation/tabs';
import { BusinessSetupPrompt } from '../Business/components/BusinessSetupPrompt';
import { JobCard } from './components/JobCard';
import { JobFilterRow } from './components/JobFilterRow';
import { NoJobsState } from './components/NoJobsState';
import {
  ANY_MECHANIC,
  filterJobsByMechanic,
  filterJobsByStatus,
  isOpenJobFilter,
  searchJobs,
} from './filterJobs';
import { useGarageJobs } from './hooks/useGarageJobs';

interface JobResultsProps {
  jobs: Job[];
  searchText: string;
  hasMore: boolean;
}

const JobResults = memo(function JobResultsContent({ jobs, searchText, hasMore }: JobResultsProps) {
  const refreshRecords = useSyncRefresh();
  return (
    <VirtualList
      items={jobs}
      hasMore={hasMore}
      pagingKey={searchText}
      renderItem={job => <JobCard job={job} partyName={job.customerName} />}
      emptyState={<NoResultsState />}
      onRefresh={refreshRecords}
    />
  );
});

function GarageJobs({ businessId }: { businessId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation<NavigationProp<TabParams, 'Jobs'>>();
  const { filter = 'open', mechanicFilter = ANY_MECHANIC } =
    useRoute<TabRoute<'Jobs'>>().params ?? {};
  const [typedText, setTypedText] = useState('');
  // The typed character renders first, and a further keystroke interrupts the list's render.
  const searchText = useDeferredValue(typedText.trim());
  const needsHistory = searchText !== '' || !isOpenJobFilter(filter);
  const query = useGarageJobs(businessId, needsHistory);

  // A search covers every job, whatever the filters.
  const visibleJobs = useMemo(() => {
    const jobs = query.data?.items ?? [];
    return searchText
      ? searchJobs(jobs, searchText)
      : filterJobsByStatus(filterJobsByMechanic(jobs, mechanicFilter), filter);
  }, [query.data, searchText, mechanicFilter, filter]);

  if (query.data?.items.length === 0) {
    return <NoJobsState title={t('jobs.emptyTitle')} />;
  }
  return (
    <QueryBoundary query={query}>
      {({ items, hasMore }) => (
        <>
          <Column gap="xs">
            <SearchField
              placeholder={t('jobs.searchPlaceholder')}
              value={typedText}
              onChangeText={setTypedText}
            />
            {!searchText && (
              <JobFilterRow
                jobs={items}
                hasAllJobs={!hasMore}
                statusFilter={filter}
                mechanicFilter={mechanicFilter}
                onChange={navigation.setParams}
              />
            )}
          </Column>
          <JobResults
            jobs={visibleJobs}
            searchText={searchText}
            hasMore={needsHistory && hasMore}
          />
        </>
      )}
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
