import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { vehicleSchema } from '../../../../domain/vehicles/vehicle';
import { AppText } from '../../../components/content/AppText';
import { FieldRow } from '../../../components/forms/FieldRow';
import { FormTextField } from '../../../components/forms/FormTextField';
import { useAccount } from '../../../hooks/useAccount';
import { useFormatters } from '../../../hooks/useFormatters';
import { useZodForm } from '../../../hooks/useZodForm';
import { integerField } from '../../../utils/formFields';
import { RecordFormSheet } from '../../Common/RecordFormSheet';
import type { VehicleSheetProps } from '../../Vehicles/components/VehicleTabAction';

const formSchema = z.object({
  serviceIntervalKm: integerField.pipe(vehicleSchema.shape.serviceIntervalKm.unwrap()),
  serviceIntervalMonths: integerField.pipe(vehicleSchema.shape.serviceIntervalMonths.unwrap()),
});

export function ServiceIntervalSheet({ overview: { vehicle }, onClose }: VehicleSheetProps) {
  const { t } = useTranslation();
  const { outbox } = useAccount();
  const { formatNumber } = useFormatters();
  const form = useZodForm(formSchema, {
    serviceIntervalKm: formatNumber(vehicle.serviceIntervalKm),
    serviceIntervalMonths: formatNumber(vehicle.serviceIntervalMonths),
  });

  return (
    <RecordFormSheet
      title={t('health.interval')}
      form={form}
      submitLabel={t('common.save')}
      successMessage={t('health.intervalSaved')}
      onSubmit={values => outbox.saveRecord('vehicles', { ...vehicle, ...values })}
      onClose={onClose}
    >
      <AppText color="muted">{t('health.intervalHint')}</AppText>
      <FieldRow>
        <FormTextField
          form={form}
          name="serviceIntervalKm"
          nextName="serviceIntervalMonths"
          kind="integer"
          label={t('health.distance')}
          unit={t('common.kilometres')}
        />
        <FormTextField
          form={form}
          name="serviceIntervalMonths"
          kind="integer"
          label={t('health.months')}
        />
      </FieldRow>
    </RecordFormSheet>
  );
}
