import type { ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';
import type { Job } from '../../../../domain/jobs/job';
import { Button } from '../../../components/controls/Button';
import { ListCard } from '../../../components/layout/ListCard';
import { Screen } from '../../../components/screen/Screen';
import { useFormatters } from '../../../hooks/useFormatters';
import { useFormSubmission } from '../../../hooks/useFormSubmission';
import { useZodForm } from '../../../hooks/useZodForm';
import { VehiclePlateRow } from '../../Customers/components/VehiclePlateRow';
import { intakeFormSchema, type IntakeValues } from '../intakeFormSchema';
import { IntakeFields } from './IntakeFields';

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
  const { formatNumber, formatReference } = useFormatters();
  const { description, odometerKm, promisedAt } = initialValues;
  const form = useZodForm(intakeFormSchema, {
    description,
    odometerKm: odometerKm === null ? '' : formatNumber(odometerKm),
    promisedAt,
  });
  const { submitForm, errorMessage } = useFormSubmission(form, {
    saveValues: onSubmit,
    exitScreen: onExit,
  });

  return (
    <Screen
      title={title}
      subtitle={formatReference('JOB', job)}
      errorMessage={errorMessage}
      footer={<Button label={submitLabel} onPress={submitForm} />}
    >
      {children}
      <ListCard>
        <VehiclePlateRow
          type={job.vehicleType}
          name={job.vehicleName}
          plate={job.plate}
          subtitle={job.customerName}
        />
      </ListCard>
      <FormProvider {...form}>
        <IntakeFields />
      </FormProvider>
    </Screen>
  );
}
