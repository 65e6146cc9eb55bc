import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { FormTextField } from '../../../components/forms/FormTextField';
import { useAccount } from '../../../hooks/useAccount';
import { useZodForm } from '../../../hooks/useZodForm';
import { RecordFormSheet } from '../../Common/RecordFormSheet';
import type { VehicleSheetProps } from '../../Vehicles/components/VehicleTabAction';
import { createOdometerCheck, odometerField } from '../../Vehicles/createOdometerCheck';

const formSchema = z.object({ odometerKm: odometerField });

export function OdometerSheet({ overview, onClose }: VehicleSheetProps) {
  const { vehicle, readings, today } = overview;
  const { t } = useTranslation();
  const { outbox } = useAccount();
  const checkOdometer = createOdometerCheck(t, readings, {
    recordId: vehicle.id,
    source: 'manual',
    date: today,
  });
  const form = useZodForm(formSchema.superRefine(checkOdometer), { odometerKm: '' });

  return (
    <RecordFormSheet
      title={t('health.updateOdometer')}
      form={form}
      submitLabel={t('common.save')}
      successMessage={t('health.odometerSaved')}
      onSubmit={({ odometerKm }) =>
        outbox.saveRecord('vehicles', { ...vehicle, manualReading: { date: today, odometerKm } })
      }
      onClose={onClose}
    >
      <FormTextField
        form={form}
        name="odometerKm"
        kind="integer"
        label={t('vehicles.odometer')}
        unit={t('common.kilometres')}
        hint={t('vehicles.lastReading', { odometerKm: overview.odometerKm })}
      />
    </RecordFormSheet>
  );
}
