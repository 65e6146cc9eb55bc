import { CommonActions, useNavigation } from '@react-navigation/native';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { idSchema, photoIdsSchema, timestampSchema } from '../../../domain/records/fieldSchemas';
import { getKigaliDate } from '../../../domain/time/kigaliTime';
import { serviceRequestSchema } from '../../../domain/vehicles/requestService';
import { getVehicleName, type Vehicle } from '../../../domain/vehicles/vehicle';
import { Button } from '../../components/controls/Button';
import { OptionRow } from '../../components/controls/OptionRow';
import { Banner } from '../../components/feedback/Banner';
import { FieldFrame } from '../../components/forms/FieldFrame';
import { FormTextField } from '../../components/forms/FormTextField';
import { ListCard } from '../../components/layout/ListCard';
import { QueryScreen } from '../../components/screen/QueryScreen';
import { Screen } from '../../components/screen/Screen';
import { VEHICLE_ICONS } from '../../constants/icons';
import { useAccount } from '../../hooks/useAccount';
import { useAction } from '../../hooks/useAction';
import { useNewId } from '../../hooks/useNewId';
import { useRecords } from '../../hooks/useRecords';
import { usePlatform } from '../../hooks/useServices';
import { useUnsavedChangesGuard } from '../../hooks/useUnsavedChangesGuard';
import { useZodForm } from '../../hooks/useZodForm';
import type { RouteParams, RouteProps } from '../../navigation/routes';
import { sortDescending } from '../../utils/sortDescending';
import { DateField } from '../Common/DateField';
import { PhotoField } from '../Common/photos/PhotoField';
import { AddVehiclePrompt } from '../Vehicles/components/AddVehiclePrompt';

const formSchema = z.object({
  vehicleId: idSchema,
  description: serviceRequestSchema.shape.description,
  photoIds: photoIdsSchema,
  preferredDate: timestampSchema.transform(getKigaliDate).nullable(),
});

/** The screens of a request, which the new job replaces on the stack. */
const REQUEST_ROUTE_NAMES = ['GarageFinder', 'GarageDetail', 'ServiceRequest'];

type ServiceRequestFormProps = RouteParams['ServiceRequest'] & { vehicles: Vehicle[] };

function ServiceRequestForm({ garage, draft, vehicles }: ServiceRequestFormProps) {
  const { t } = useTranslation();
  const navigation = useNavigation<RouteProps<'ServiceRequest'>['navigation']>();
  const { getCurrentTime } = usePlatform();
  const { outbox, database } = useAccount();
  const { runAction, errorMessage } = useAction();
  const jobId = useNewId();
  const form = useZodForm(formSchema, {
    vehicleId: draft?.vehicleId ?? vehicles[0]?.id ?? '',
    description: draft?.description ?? '',
    photoIds: [],
    preferredDate: null,
  });
  const vehicleId = useController({ control: form.control, name: 'vehicleId' }).field;
  const photoIds = useController({ control: form.control, name: 'photoIds' }).field;
  const preferredDate = useController({ control: form.control, name: 'preferredDate' }).field;
  const allowExit = useUnsavedChangesGuard(form.formState.isDirty);

  function openJob() {
    const routes = navigation
      .getState()
      .routes.filter(route => !REQUEST_ROUTE_NAMES.includes(route.name));
    navigation.dispatch(
      CommonActions.reset({
        ...navigation.getState(),
        index: routes.length,
        routes: [...routes, { key: jobId, name: 'JobDetail', params: { jobId } }],
      }),
    );
  }

  const submitForm = form.handleSubmit(values =>
    runAction(async () => {
      await outbox.submitCommand('requestService', { ...values, jobId, garage });
      const alert = draft?.alertId
        ? await database.findRecord('healthAlerts', draft.alertId)
        : null;
      if (alert?.vehicleId === values.vehicleId) {
        await outbox.saveRecord('healthAlerts', { ...alert, jobId });
      }
      allowExit();
      openJob();
    }),
  );

  return (
    <Screen
      title={t('changes.requestService')}
      subtitle={garage.name}
      errorMessage={errorMessage}
      footer={<Button icon="send" label={t('finder.sendRequest')} onPress={submitForm} />}
    >
      <ListCard>
        {vehicles.map(vehicle => (
          <OptionRow
            key={vehicle.id}
            role="radio"
            option={{
              value: vehicle.id,
              label: getVehicleName(vehicle),
              description: vehicle.plate,
              icon: VEHICLE_ICONS[vehicle.type],
            }}
            isSelected={vehicle.id === vehicleId.value}
            onPress={() => vehicleId.onChange(vehicle.id)}
          />
        ))}
      </ListCard>
      <FormTextField
        form={form}
        name="description"
        kind="note"
        label={t('finder.problem')}
        placeholder={t('finder.problemPlaceholder')}
      />
      <FieldFrame label={t('common.photos')}>
        <PhotoField photoIds={photoIds.value} onChange={photoIds.onChange} />
      </FieldFrame>
      <DateField
        label={t('finder.preferredDate')}
        placeholder={t('finder.asSoonAsPossible')}
        value={preferredDate.value}
        minimumValue={getCurrentTime()}
        onChange={preferredDate.onChange}
      />
      <Banner tone="info" icon="shield-checkmark-outline" message={t('finder.quoteFirst')} />
    </Screen>
  );
}

export function ServiceRequestScreen({ route }: RouteProps<'ServiceRequest'>) {
  const { t } = useTranslation();
  const query = useRecords('vehicles');
  const title = t('changes.requestService');

  return (
    <QueryScreen title={title} query={query}>
      {vehicles =>
        vehicles.length === 0 ? (
          <Screen title={title}>
            <AddVehiclePrompt />
          </Screen>
        ) : (
          <ServiceRequestForm
            {...route.params}
            vehicles={sortDescending(vehicles, vehicle => vehicle.createdAt)}
          />
        )
      }
    </QueryScreen>
  );
}
