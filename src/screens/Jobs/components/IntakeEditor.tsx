import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { Job } from '../../../../domain/jobs/job';
import { Button } from '../../../components/controls/Button';
import { FormTextField } from '../../../components/forms/FormTextField';
import { Screen } from '../../../components/screen/Screen';
import { useFormatters } from '../../../hooks/useFormatters';
import { useFormSubmission } from '../../../hooks/useFormSubmission';
import { useZodForm } from '../../../hooks/useZodForm';
import { joinDetails } from '../../../utils/joinDetails';
import { intakeFormSchema, type IntakeValues } from '../intakeFormSchema';
import { PromisedTimeField } from './PromisedTimeField';

interface IntakeEditorProps {
  title: string;
  job: Job;
  initialValues: IntakeValues;
  submitLabel: string;
  onSubmit(values: IntakeValues): Promise<void>;
  onExit?(): void;
  /** Shown above the fields. */
  children?: ReactNode;
}

export function IntakeEditor({
  title,
  job,
  initialValues,
  submitLabel,
  onSubmit,
  onExit,
  children,
}: IntakeEditorProps) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const { description, odometerKm, promisedAt } = initialValues;
  const form = useZodForm(intakeFormSchema, {
    description,
    odometerKm: odometerKm === null ? '' : formatNumber(odometerKm),
    promisedAt,
  });
  const promisedAtField = useController({ control: form.control, name: 'promisedAt' }).field;
  const { submitForm, errorMessage } = useFormSubmission(form, {
    saveValues: onSubmit,
    exitScreen: onExit,
  });

  return (
    <Screen
      title={title}
      subtitle={joinDetails(job.plate, job.vehicleName)}
      errorMessage={errorMessage}
      footer={<Button label={submitLabel} onPress={submitForm} />}
    >
      {children}
      <FormTextField form={form} name="description" kind="note" label={t('jobs.problem')} />
      <FormTextField
        form={form}
        name="odometerKm"
        kind="integer"
        unit={t('common.kilometres')}
        label={t('jobs.odometer')}
        placeholder={t('common.optional')}
      />
      <PromisedTimeField value={promisedAtField.value} onChange={promisedAtField.onChange} />
    </Screen>
  );
}
