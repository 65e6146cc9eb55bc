import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getLastEventTime, type Job } from '../../../../domain/jobs/job';
import { Button } from '../../../components/controls/Button';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { NoResultsState } from '../../../components/feedback/NoResultsState';
import { QueryBoundary } from '../../../components/feedback/QueryBoundary';
import { Skeleton } from '../../../components/feedback/Skeleton';
import { SearchField } from '../../../components/forms/SearchField';
import { Column } from '../../../components/layout/Column';
import { ListRow } from '../../../components/layout/ListRow';
import { SectionTitle } from '../../../components/layout/SectionTitle';
import { VirtualList } from '../../../components/layout/VirtualList';
import { Screen } from '../../../components/screen/Screen';
import { useIdentity } from '../../../hooks/useIdentity';
import { useRecords } from '../../../hooks/useRecords';
import { joinDetails } from '../../../utils/joinDetails';
import { sortDescending } from '../../../utils/sortDescending';
import { searchJobs } from '../../Jobs/filterJobs';

export function ScanJobPicker({ onSelect }: { onSelect(job: Job): void }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { business } = useIdentity();
  const [searchText, setSearchText] = useState('');
  const query = useRecords('jobs', { view: 'open', where: { businessId: business?.id } });

  const header = (
    <Column gap="md">
      <SectionTitle title={t('obd.chooseJob')} />
      <SearchField
        placeholder={t('obd.searchJobs')}
        value={searchText}
        onChangeText={setSearchText}
      />
    </Column>
  );

  return (
    <Screen
      title={t('obd.title')}
      isScrollable={false}
      footer={
        <Button
          variant="secondary"
          icon="add"
          label={t('jobs.newJob')}
          onPress={() => navigation.navigate('NewJob')}
        />
      }
    >
      <QueryBoundary query={query} skeleton={<Skeleton shape="rows" />}>
        {jobs => (
          <VirtualList
            layout="rows"
            items={searchJobs(sortDescending(jobs, getLastEventTime), searchText)}
            header={jobs.length > 0 ? header : undefined}
            renderItem={job => (
              <ListRow
                icon="pulse-outline"
                title={joinDetails(job.plate, job.vehicleName)}
                subtitle={joinDetails(job.customerName, job.description)}
                onPress={() => onSelect(job)}
              />
            )}
            emptyState={
              jobs.length > 0 ? (
                <NoResultsState />
              ) : (
                <EmptyState
                  icon="pulse"
                  title={t('obd.noJobsTitle')}
                  message={t('obd.noJobsMessage')}
                />
              )
            }
          />
        )}
      </QueryBoundary>
    </Screen>
  );
}
