import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { storedAlertSchema } from '../../../../domain/health/storedAlert';
import { useAccount } from '../../../hooks/useAccount';
import { useNewId } from '../../../hooks/useNewId';
import { usePlatform } from '../../../hooks/useServices';
import { useZodForm } from '../../../hooks/useZodForm';
import { RecordFormSheet } from '../../Common/RecordFormSheet';
import { ProblemField } from '../../Finder/components/ProblemField';
import type { VehicleSheetProps } from '../../Vehicles/components/VehicleTabAction';

const formSchema = storedAlertSchema.pick({ description: true });

export function ProblemReportSheet({ overview, onClose }: VehicleSheetProps) {
  const { t } = useTranslation();
  const { outbox } = useAccount();
  const { getCurrentTime } = usePlatform();
  const id = useNewId();
  const form = useZodForm(formSchema, { description: '' });
  const { field, fieldState } = useController({ control: form.control, name: 'description' });

  return (
    <RecordFormSheet
      title={t('health.reportProblem')}
      form={form}
      submitLabel={t('common.save')}
      successMessage={t('health.problemSaved')}
      onSubmit={({ description }) =>
        outbox.saveRecord('healthAlerts', {
          id,
          vehicleId: overview.id,
          kind: 'problem',
          code: null,
          description,
          jobId: null,
          resolved: false,
          createdAt: getCurrentTime(),
        })
      }
      onClose={onClose}
    >
      <ProblemField
        value={field.value}
        hint={t('health.problemHint')}
        errorMessage={fieldState.error?.message}
        onChange={field.onChange}
      />
    </RecordFormSheet>
  );
}
