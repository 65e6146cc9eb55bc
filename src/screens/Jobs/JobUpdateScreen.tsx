import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import type { Job } from '../../../domain/jobs/job';
import { jobUpdateSchema } from '../../../domain/jobs/postJobUpdate';
import { photoIdsSchema } from '../../../domain/records/fieldSchemas';
import { Button } from '../../components/controls/Button';
import { ChipRow } from '../../components/controls/ChipRow';
import { FieldFrame } from '../../components/forms/FieldFrame';
import { FormTextField } from '../../components/forms/FormTextField';
import { QueryScreen } from '../../components/screen/QueryScreen';
import { Screen } from '../../components/screen/Screen';
import { useAccount } from '../../hooks/useAccount';
import { useFormSubmission } from '../../hooks/useFormSubmission';
import { useRecord } from '../../hooks/useRecords';
import { useZodForm } from '../../hooks/useZodForm';
import type { RouteProps } from '../../navigation/routes';
import { joinDetails } from '../../utils/joinDetails';
import { PhotoField } from '../Common/photos/PhotoField';
import { JobUpdatesSection } from './components/JobUpdatesSection';

const COMMON_UPDATES = ['faultFound', 'partsOrdered', 'roadTest', 'delayed'] as const;

const formSchema = z.object({ note: jobUpdateSchema.shape.note, photoIds: photoIdsSchema });

function JobUpdateForm({ job }: { job: Job }) {
  const { t } = useTranslation();
  const { outbox } = useAccount();
  const form = useZodForm(formSchema, { note: '', photoIds: [] });
  const photoIds = useController({ control: form.control, name: 'photoIds' }).field;
  const note = useWatch({ control: form.control, name: 'note' });
  const { submitForm, errorMessage } = useFormSubmission(form, {
    saveValues: values => outbox.submitCommand('postJobUpdate', { ...values, jobId: job.id }),
    successMessage: t('jobs.updatePosted'),
  });

  return (
    <Screen
      title={t('jobs.events.progress')}
      subtitle={joinDetails(job.plate, job.customerName)}
      errorMessage={errorMessage}
      footer={<Button icon="send" label={t('changes.postJobUpdate')} onPress={submitForm} />}
    >
      <FormTextField
        form={form}
        name="note"
        kind="note"
        autoFocus
        label={t('jobs.updateNote')}
        placeholder={t('jobs.updatePlaceholder')}
        hint={t(job.customerId ? 'jobs.updateHint' : 'jobs.walkInUpdateHint')}
      />
      {note === '' && (
        <ChipRow
          options={COMMON_UPDATES.map((key): string => t(`jobs.commonUpdates.${key}`)).map(
            label => ({ value: label, label }),
          )}
          value={null}
          onChange={text =>
            form.setValue('note', text, { shouldDirty: true, shouldValidate: true })
          }
        />
      )}
      <FieldFrame label={t('common.photos')}>
        <PhotoField photoIds={photoIds.value} onChange={photoIds.onChange} />
      </FieldFrame>
      <JobUpdatesSection job={job} />
    </Screen>
  );
}

export function JobUpdateScreen({ route }: RouteProps<'JobUpdate'>) {
  const { t } = useTranslation();
  const query = useRecord('jobs', route.params.jobId);
  return (
    <QueryScreen title={t('jobs.events.progress')} query={query}>
      {job => <JobUpdateForm job={job} />}
    </QueryScreen>
  );
}
