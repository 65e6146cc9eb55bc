import { useNavigation } from '@react-navigation/native';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { normalizePlate } from '../../../../domain/input/normalizePlate';
import {
  FUEL_TYPES,
  VEHICLE_TYPES,
  vehicleSchema,
  type Vehicle,
} from '../../../../domain/vehicles/vehicle';
import { AppText } from '../../../components/content/AppText';
import { Button } from '../../../components/controls/Button';
import { SegmentedControl } from '../../../components/controls/SegmentedControl';
import { FieldRow } from '../../../components/forms/FieldRow';
import { FormTextField } from '../../../components/forms/FormTextField';
import { OptionField } from '../../../components/forms/OptionField';
import { Card } from '../../../components/layout/Card';
import { Column } from '../../../components/layout/Column';
import { Row } from '../../../components/layout/Row';
import { useToast } from '../../../components/overlays/ToastProvider';
import { Screen } from '../../../components/screen/Screen';
import { useAccount } from '../../../hooks/useAccount';
import { useAction } from '../../../hooks/useAction';
import { useFormatters } from '../../../hooks/useFormatters';
import { useNewId } from '../../../hooks/useNewId';
import { usePlatform } from '../../../hooks/useServices';
import { useUnsavedChangesGuard } from '../../../hooks/useUnsavedChangesGuard';
import { useZodForm } from '../../../hooks/useZodForm';
import { allowBlank, integerField } from '../../../utils/formFields';
import { PhotoField } from '../../Common/photos/PhotoField';

const formSchema = vehicleSchema
  .pick({ type: true, make: true, model: true, fuelType: true, photoId: true })
  .extend({
    year: integerField.pipe(vehicleSchema.shape.year),
    plate: z.string().transform(normalizePlate).pipe(vehicleSchema.shape.plate),
    vin: allowBlank(vehicleSchema.shape.vin.unwrap().toUpperCase()),
    odometerKm: integerField.pipe(vehicleSchema.shape.odometerKm),
  });

export function VehicleEditor({ vehicle }: { vehicle?: Vehicle }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatNumber } = useFormatters();
  const { getCurrentTime } = usePlatform();
  const { outbox } = useAccount();
  const showToast = useToast();
  const { runAction, errorMessage } = useAction();
  const newVehicleId = useNewId();
  const form = useZodForm(formSchema, {
    type: vehicle?.type ?? 'car',
    make: vehicle?.make ?? '',
    model: vehicle?.model ?? '',
    year: vehicle ? String(vehicle.year) : '',
    plate: vehicle?.plate ?? '',
    vin: vehicle?.vin ?? '',
    odometerKm: vehicle ? formatNumber(vehicle.odometerKm) : '',
    fuelType: vehicle?.fuelType ?? 'petrol',
    photoId: vehicle?.photoId ?? null,
  });
  const type = useController({ control: form.control, name: 'type' }).field;
  const fuelType = useController({ control: form.control, name: 'fuelType' }).field;
  const photoId = useController({ control: form.control, name: 'photoId' }).field;
  const allowExit = useUnsavedChangesGuard(form.formState.isDirty);

  const submitForm = form.handleSubmit(values =>
    runAction(async () => {
      await outbox.saveRecord('vehicles', {
        id: newVehicleId,
        createdAt: getCurrentTime(),
        ...vehicle,
        ...values,
      });
      showToast(t('vehicles.saved'));
      allowExit();
      navigation.goBack();
    }),
  );

  return (
    <Screen
      title={t(vehicle ? 'vehicles.edit' : 'vehicles.add')}
      errorMessage={errorMessage}
      footer={<Button label={t('vehicles.save')} onPress={submitForm} />}
    >
      <Card>
        <Row>
          <PhotoField
            maxCount={1}
            photoIds={photoId.value ? [photoId.value] : []}
            onChange={photoIds => photoId.onChange(photoIds[0] ?? null)}
          />
          <Column flex={1}>
            <AppText variant="bodyStrong">{t('vehicles.photo')}</AppText>
            <AppText variant="caption" color="muted">
              {t('vehicles.photoHint')}
            </AppText>
          </Column>
        </Row>
      </Card>
      <SegmentedControl
        options={VEHICLE_TYPES.map(value => ({ value, label: t(`vehicles.types.${value}`) }))}
        value={type.value}
        onChange={type.onChange}
      />
      <FieldRow>
        <FormTextField
          form={form}
          name="make"
          nextName="model"
          kind="name"
          label={t('vehicles.make')}
        />
        <FormTextField
          form={form}
          name="model"
          nextName="plate"
          kind="name"
          label={t('vehicles.model')}
        />
      </FieldRow>
      <FieldRow>
        <FormTextField
          form={form}
          name="plate"
          nextName="year"
          kind="code"
          label={t('vehicles.plate')}
        />
        <FormTextField
          form={form}
          name="year"
          nextName="odometerKm"
          kind="integer"
          label={t('vehicles.year')}
        />
      </FieldRow>
      <FieldRow>
        <FormTextField
          form={form}
          name="odometerKm"
          nextName="vin"
          kind="integer"
          unit={t('common.kilometres')}
          label={t('vehicles.odometer')}
        />
        <OptionField
          label={t('vehicles.fuelType')}
          options={FUEL_TYPES.map(value => ({ value, label: t(`vehicles.fuelTypes.${value}`) }))}
          value={fuelType.value}
          onChange={fuelType.onChange}
        />
      </FieldRow>
      <FormTextField
        form={form}
        name="vin"
        kind="code"
        label={t('vehicles.vin')}
        hint={t('common.optional')}
      />
    </Screen>
  );
}
