import { useNavigation } from '@react-navigation/native';
import { FormProvider, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { VehicleOverview } from '../../../../domain/vehicles/buildVehicleOverview';
import { FUEL_TYPES, VEHICLE_DEFAULTS } from '../../../../domain/vehicles/vehicle';
import { AppText } from '../../../components/content/AppText';
import { Button } from '../../../components/controls/Button';
import { FieldRow } from '../../../components/forms/FieldRow';
import { FormTextField } from '../../../components/forms/FormTextField';
import { OptionField } from '../../../components/forms/OptionField';
import { Card } from '../../../components/layout/Card';
import { Column } from '../../../components/layout/Column';
import { Row } from '../../../components/layout/Row';
import { useToast } from '../../../components/overlays/ToastProvider';
import { Screen } from '../../../components/screen/Screen';
import type { CatalogueModel } from '../../../constants/vehicleCatalogue';
import { useAccount } from '../../../hooks/useAccount';
import { useAction } from '../../../hooks/useAction';
import { useNewId } from '../../../hooks/useNewId';
import { usePlatform } from '../../../hooks/useServices';
import { useUnsavedChangesGuard } from '../../../hooks/useUnsavedChangesGuard';
import type { RouteProps } from '../../../navigation/routes';
import { PhotoField } from '../../Common/photos/PhotoField';
import { useVehicleForm } from '../hooks/useVehicleForm';
import { DeleteVehicleButton } from './DeleteVehicleButton';
import { VehicleModelFields } from './VehicleModelFields';

export function VehicleEditor({ overview }: { overview?: VehicleOverview }) {
  const vehicle = overview?.vehicle;
  const { t } = useTranslation();
  const navigation = useNavigation<RouteProps<'VehicleForm'>['navigation']>();
  const { getCurrentTime } = usePlatform();
  const { outbox } = useAccount();
  const showToast = useToast();
  const { runAction, errorMessage } = useAction();
  const newVehicleId = useNewId();
  const form = useVehicleForm(overview);
  const fuelType = useController({ control: form.control, name: 'fuelType' }).field;
  const photoId = useController({ control: form.control, name: 'photoId' }).field;
  const allowExit = useUnsavedChangesGuard(form.formState.isDirty);

  function continueAfterModel(model?: CatalogueModel) {
    if (model) {
      fuelType.onChange(model.fuelType);
    }
    form.setFocus('plate');
  }

  function leaveDeletedVehicle() {
    allowExit();
    navigation.popToTop();
  }

  const submitForm = form.handleSubmit(values =>
    runAction(async () => {
      await outbox.saveRecord('vehicles', {
        ...VEHICLE_DEFAULTS,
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
      <FormProvider {...form}>
        <VehicleModelFields onComplete={continueAfterModel} />
      </FormProvider>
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
          label={t(vehicle ? 'vehicles.initialOdometer' : 'vehicles.odometer')}
        />
        <OptionField
          label={t('vehicles.fuelType')}
          options={FUEL_TYPES.map(value => ({ value, label: t(`vehicles.fuelTypes.${value}`) }))}
          value={fuelType.value}
          onChange={fuelType.onChange}
        />
      </FieldRow>
      {overview && (
        <AppText variant="caption" color="muted">
          {t('vehicles.initialOdometerHint', {
            date: overview.vehicle.createdAt,
            odometerKm: overview.odometerKm,
          })}
        </AppText>
      )}
      <FormTextField
        form={form}
        name="vin"
        kind="code"
        label={t('vehicles.vin')}
        placeholder={t('common.optional')}
      />
      {overview && (
        <DeleteVehicleButton
          records={overview}
          runAction={runAction}
          onDeleted={leaveDeletedVehicle}
        />
      )}
    </Screen>
  );
}
