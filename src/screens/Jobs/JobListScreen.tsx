import { useNavigation, useRoute, type NavigationProp } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getLastEventTime, type Job } from '../../../domain/jobs/job';
import { JOB_STATUSES } from '../../../domain/jobs/jobStatus';
import { ChipRow } from '../../components/controls/ChipRow';
import { EmptyState } from '../../components/feedback/EmptyState';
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
import { joinDetails } from '../../utils/joinDetails';
import { sortDescending } from '../../utils/sortDescending';
import { BusinessSetupPrompt } from '../Business/components/BusinessSetupPrompt';
import { JobCard } from './components/JobCard';
import { filterJobsByStatus, searchJobs, type JobFilter } from './filterJobs';

const FILTERS: JobFilter[] = ['open', ...JOB_STATUSES];

function JobList({ jobs }: { jobs: Job[] }) {
  const { t } = useTranslation();
  const navigation = useNavigation<NavigationProp<TabParams, 'Jobs'>>();
  const filter = useRoute<TabRoute<'Jobs'>>().params?.filter ?? 'open';
  const { sync } = useAccount();
  const [searchText, setSearchText] = useState('');
  const isSearching = searchText.trim() !== '';

  const sortedJobs = useMemo(() => sortDescending(jobs, getLastEventTime), [jobs]);
  const filterOptions = useMemo(
    () =>
      FILTERS.map(value => ({
        value,
        label: joinDetails(
          t(value === 'open' ? 'jobs.open' : `jobs.statuses.${value}`),
          String(filterJobsByStatus(jobs, value).length),
        ),
      })),
    [jobs, t],
  );

  if (jobs.length === 0) {
    return (
      <EmptyState icon="construct" title={t('jobs.emptyTitle')} message={t('jobs.emptyMessage')} />
    );
  }
  return (
    <>
      <Column gap="xs">
        <SearchField
          placeholder={t('jobs.searchPlaceholder')}
          value={searchText}
          onChangeText={setSearchText}
        />
        {!isSearching && (
          <ChipRow
            options={filterOptions}
            value={filter}
            onChange={value => navigation.setParams({ filter: value })}
          />
        )}
      </Column>
      <VirtualList
        items={
          isSearching ? searchJobs(sortedJobs, searchText) : filterJobsByStatus(sortedJobs, filter)
        }
        renderItem={job => <JobCard job={job} partyName={job.customerName} />}
        emptyState={<NoResultsState />}
        onRefresh={() => sync.restartTransfers()}
      />
    </>
  );
}

function GarageJobs({ businessId }: { businessId: string }) {
  const query = useRecords('jobs', { where: { businessId } });
  return <QueryBoundary query={query}>{jobs => <JobList jobs={jobs} />}</QueryBoundary>;
}

export function JobListScreen() {
  const { t } = useTranslation();
  const { business } = useIdentity();
  return (
    <Screen title={t('common.tabs.Jobs')} isScrollable={!business}>
      {business ? <GarageJobs businessId={business.id} /> : <BusinessSetupPrompt />}
    </Screen>
  );
}
