import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Job } from '../../../domain/jobs/job';
import { QueryScreen } from '../../components/screen/QueryScreen';
import { useAccount } from '../../hooks/useAccount';
import { useRecord } from '../../hooks/useRecords';
import type { RouteProps } from '../../navigation/routes';
import { pickChangedFields } from '../../utils/pickChangedFields';
import { IntakeEditor } from './components/IntakeEditor';
import type { IntakeValues } from './intakeFormSchema';

function JobEditor({ job }: { job: Job }) {
  const { t } = useTranslation();
  const { outbox } = useAccount();
  const [initialValues] = useState<IntakeValues>(job);

  function saveChangedFields(values: IntakeValues) {
    return outbox.submitCommand('updateJobDetails', {
      ...pickChangedFields(values, initialValues),
      jobId: job.id,
    });
  }

  return (
    <IntakeEditor
      title={t('changes.updateJobDetails')}
      job={job}
      initialValues={initialValues}
      submitLabel={t('common.save')}
      onSubmit={saveChangedFields}
    />
  );
}

export function JobEditorScreen({ route }: RouteProps<'JobEditor'>) {
  const { t } = useTranslation();
  const query = useRecord('jobs', route.params.jobId);
  return (
    <QueryScreen title={t('changes.updateJobDetails')} query={query}>
      {job => <JobEditor job={job} />}
    </QueryScreen>
  );
}
