import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getLastEventTime, type Job } from '../../../../domain/jobs/job';
import { AppText } from '../../../components/content/AppText';
import { PlateBadge } from '../../../components/content/PlateBadge';
import { Button } from '../../../components/controls/Button';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { NoResultsState } from '../../../components/feedback/NoResultsState';
import { QueryBoundary } from '../../../components/feedback/QueryBoundary';
import { Skeleton } from '../../../components/feedback/Skeleton';
import { SearchField } from '../../../components/forms/SearchField';
import { Column } from '../../../components/layout/Column';
import { ListRow } from '../../../components/layout/ListRow';
import { Row } from '../../../components/layout/Row';
import { SectionTitle } from '../../../components/layout/SectionTitle';
import { VirtualList } from '../../../components/layout/VirtualList';
import { Screen } from '../../../components/screen/Screen';
import { useIdentity } from '../../../hooks/useIdentity';
import { useRecords } from '../../../hooks/useRecords';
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
                title={job.description}
                subtitle={job.customerName}
                onPress={() => onSelect(job)}
              >
                <Row gap="sm" canWrap>
                  <PlateBadge plate={job.plate} />
                  <AppText variant="caption" color="muted">
                    {job.vehicleName}
                  </AppText>
                </Row>
              </ListRow>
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
