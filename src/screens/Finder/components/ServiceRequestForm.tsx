import { CommonActions, useNavigation } from '@react-navigation/native';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { idSchema, photoIdsSchema, timestampSchema } from '../../../../domain/records/fieldSchemas';
import { getKigaliDate } from '../../../../domain/time/kigaliTime';
import { serviceRequestSchema } from '../../../../domain/vehicles/requestService';
import type { Vehicle } from '../../../../domain/vehicles/vehicle';
import { Button } from '../../../components/controls/Button';
import { Banner } from '../../../components/feedback/Banner';
import { FieldFrame } from '../../../components/forms/FieldFrame';
import { Screen } from '../../../components/screen/Screen';
import { useAccount } from '../../../hooks/useAccount';
import { useFormSubmission } from '../../../hooks/useFormSubmission';
import { useNewId } from '../../../hooks/useNewId';
import { usePlatform } from '../../../hooks/useServices';
import { useZodForm } from '../../../hooks/useZodForm';
import type { RouteParams, RouteProps } from '../../../navigation/routes';
import { DateField } from '../../Common/DateField';
import { PhotoField } from '../../Common/photos/PhotoField';
import { ProblemField } from './ProblemField';
import { RequestVehicleCard } from './RequestVehicleCard';

const formSchema = z.object({
  vehicleId: idSchema,
  description: serviceRequestSchema.shape.description,
  photoIds: photoIdsSchema,
  preferredDate: timestampSchema.transform(getKigaliDate).nullable(),
});

/** The screens of a request, which the new job replaces on the stack. */
const REQUEST_ROUTE_NAMES = ['GarageFinder', 'GarageDetail', 'ServiceRequest'];

type ServiceRequestFormProps = RouteParams['ServiceRequest'] & { vehicles: Vehicle[] };

export function ServiceRequestForm({ garage, draft, vehicles }: ServiceRequestFormProps) {
  const { t } = useTranslation();
  const navigation = useNavigation<RouteProps<'ServiceRequest'>['navigation']>();
  const { getCurrentTime } = usePlatform();
  const { outbox, database } = useAccount();
  const jobId = useNewId();
  const form = useZodForm(formSchema, {
    vehicleId: draft?.vehicleId ?? vehicles[0]?.id ?? '',
    description: draft?.description ?? '',
    photoIds: [],
    preferredDate: null,
  });
  const vehicleId = useController({ control: form.control, name: 'vehicleId' }).field;
  const description = useController({ control: form.control, name: 'description' });
  const photoIds = useController({ control: form.control, name: 'photoIds' }).field;
  const preferredDate = useController({ control: form.control, name: 'preferredDate' }).field;

  async function sendRequest(values: z.output<typeof formSchema>) {
    await outbox.submitCommand('requestService', { ...values, jobId, garage });
    const alert = draft?.alertId ? await database.findRecord('healthAlerts', draft.alertId) : null;
    if (alert?.vehicleId === values.vehicleId) {
      await outbox.saveRecord('healthAlerts', { ...alert, jobId });
    }
  }

  function openJob() {
    const state = navigation.getState();
    const routes = state.routes.filter(route => !REQUEST_ROUTE_NAMES.includes(route.name));
    navigation.dispatch(
      CommonActions.reset({
        ...state,
        index: routes.length,
        routes: [...routes, { key: jobId, name: 'JobDetail', params: { jobId } }],
      }),
    );
  }

  const { submitForm, errorMessage } = useFormSubmission(form, {
    saveValues: sendRequest,
    exitScreen: openJob,
  });

  return (
    <Screen
      title={t('changes.requestService')}
      subtitle={garage.name}
      errorMessage={errorMessage}
      footer={<Button icon="send" label={t('finder.sendRequest')} onPress={submitForm} />}
    >
      <RequestVehicleCard
        vehicles={vehicles}
        selectedId={vehicleId.value}
        onChange={vehicleId.onChange}
      />
      <ProblemField
        value={description.field.value}
        errorMessage={description.fieldState.error?.message}
        onChange={description.field.onChange}
      />
      <FieldFrame label={t('common.photos')} hint={t('finder.photosHint')}>
        <PhotoField photoIds={photoIds.value} onChange={photoIds.onChange} />
      </FieldFrame>
      <DateField
        label={t('finder.preferredDate')}
        placeholder={t('finder.asSoonAsPossible')}
        value={preferredDate.value}
        minimumValue={getCurrentTime()}
        onChange={preferredDate.onChange}
      />
      {preferredDate.value !== null && (
        <Button
          variant="link"
          label={t('finder.asSoonAsPossible')}
          onPress={() => preferredDate.onChange(null)}
        />
      )}
      <Banner tone="info" icon="shield-checkmark-outline" message={t('finder.quoteFirst')} />
    </Screen>
  );
}
