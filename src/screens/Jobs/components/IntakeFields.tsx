import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { FormTextField } from '../../../components/forms/FormTextField';
import { intakeFormSchema } from '../intakeFormSchema';
import { PromisedTimeField } from './PromisedTimeField';

/** The fields of intakeFormSchema in the enclosing FormProvider. */
export function IntakeFields() {
  const { t } = useTranslation();
  const form = useFormContext<z.input<typeof intakeFormSchema>>();
  const promisedAt = useController({ control: form.control, name: 'promisedAt' }).field;

  return (
    <>
      <FormTextField
        form={form}
        name="description"
        kind="note"
        label={t('jobs.problem')}
        placeholder={t('jobs.problemPlaceholder')}
      />
      <FormTextField
        form={form}
        name="odometerKm"
        kind="integer"
        unit={t('common.kilometres')}
        label={t('jobs.odometer')}
        placeholder={t('common.optional')}
      />
      <PromisedTimeField value={promisedAt.value} onChange={promisedAt.onChange} />
    </>
  );
}
