import { useTranslation } from 'react-i18next';
import type { Job } from '../../../domain/jobs/job';
import { QueryScreen } from '../../components/screen/QueryScreen';
import { useRecord } from '../../hooks/useRecords';
import type { RouteProps } from '../../navigation/routes';
import { InspectionEditor } from './components/InspectionEditor';
import { useInitialInspectionItems } from './hooks/useInspectionDraft';

function DraftLoader({ job }: { job: Job }) {
  const { t } = useTranslation();
  const query = useInitialInspectionItems(job);
  return (
    <QueryScreen title={t('inspections.title')} query={query}>
      {items => <InspectionEditor job={job} initialItems={items} />}
    </QueryScreen>
  );
}

export function InspectionEditorScreen({ route }: RouteProps<'InspectionEditor'>) {
  const { t } = useTranslation();
  const query = useRecord('jobs', route.params.jobId);
  return (
    <QueryScreen title={t('inspections.title')} query={query}>
      {job => <DraftLoader job={job} />}
    </QueryScreen>
  );
}
