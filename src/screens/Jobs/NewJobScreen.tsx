import { useNavigation } from '@react-navigation/native';
import { FormProvider, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  findRepeatedRecords,
  type CustomerVehicle,
} from '../../../domain/customers/customerVehicle';
import { Button } from '../../components/controls/Button';
import { ButtonPair } from '../../components/controls/ButtonPair';
import { FieldFrame } from '../../components/forms/FieldFrame';
import { SectionTitle } from '../../components/layout/SectionTitle';
import { DeferredContent } from '../../components/screen/DeferredContent';
import { QueryScreen } from '../../components/screen/QueryScreen';
import { Screen } from '../../components/screen/Screen';
import { useAccount } from '../../hooks/useAccount';
import { useAction } from '../../hooks/useAction';
import { useIdentity } from '../../hooks/useIdentity';
import { useNewId } from '../../hooks/useNewId';
import { useUnsavedChangesGuard } from '../../hooks/useUnsavedChangesGuard';
import type { RouteProps } from '../../navigation/routes';
import { loadCustomerVehicles } from '../../services/jobs/loadCustomerVehicles';
import { BusinessScreen } from '../Business/components/BusinessScreen';
import { PhotoField } from '../Common/photos/PhotoField';
import { useCustomerVehicle, useCustomerVehicles } from '../Customers/hooks/useCustomerVehicles';
import { IntakeFields } from './components/IntakeFields';
import { NewJobPartyFields } from './components/NewJobPartyFields';
import { useNewJobForm } from './hooks/useNewJobForm';

interface NewJobEditorProps {
  businessId: string;
  initialEntry: Partial<CustomerVehicle>;
}

function NewJobEditor({ businessId, initialEntry }: NewJobEditorProps) {
  const { t } = useTranslation();
  const navigation = useNavigation<RouteProps<'NewJob'>['navigation']>();
  const { database, outbox } = useAccount();
  const { role } = useIdentity();
  const { runAction, errorMessage } = useAction();
  const [jobId, newCustomerId, newVehicleId] = [useNewId(), useNewId(), useNewId()];
  // The form opens at once, and suggests returning customers when they have loaded.
  const { data: customerPage } = useCustomerVehicles(businessId, { needsAllItems: true });
  const form = useNewJobForm(initialEntry);
  const photoIds = useController({ control: form.control, name: 'photoIds' }).field;
  const allowExit = useUnsavedChangesGuard(form.formState.isDirty);

  const createSubmitHandler = (nextRouteName?: 'QuoteEditor') =>
    form.handleSubmit(
      ({ customerId, name, phone, vehicleId, plate, type, make, model, ...intake }) =>
        runAction(async () => {
          const { items: allEntries } =
            customerPage?.hasMore === false
              ? customerPage
              : await loadCustomerVehicles(database, businessId, Infinity);
          const repeatedRecords = findRepeatedRecords(allEntries, {
            customerId,
            name,
            phone,
            plate,
          });
          await outbox.submitCommand('createWalkInJob', {
            ...intake,
            jobId,
            businessId,
            customer: { id: repeatedRecords.customer?.id ?? newCustomerId, name, phone },
            vehicle: {
              id: vehicleId ?? repeatedRecords.vehicle?.id ?? newVehicleId,
              plate,
              type,
              make,
              model,
            },
          });
          allowExit();
          navigation.replace('JobDetail', { jobId });
          if (nextRouteName) {
            navigation.navigate(nextRouteName, { jobId });
          }
        }),
    );
  const createAction = { label: t('jobs.create'), onPress: createSubmitHandler() };
  const quoteAction = {
    label: t('jobs.createAndQuote'),
    onPress: createSubmitHandler('QuoteEditor'),
  };

  return (
    <Screen
      title={t('jobs.newJob')}
      errorMessage={errorMessage}
      footer={
        role === 'owner' ? (
          <ButtonPair secondary={createAction} primary={quoteAction} />
        ) : (
          <Button {...createAction} />
        )
      }
    >
      <DeferredContent>
        <NewJobPartyFields form={form} entries={customerPage?.items ?? []} />
        <SectionTitle title={t('jobs.job')} />
        <FormProvider {...form}>
          <IntakeFields />
        </FormProvider>
        <FieldFrame label={t('jobs.intakePhotos')}>
          <PhotoField photoIds={photoIds.value} onChange={photoIds.onChange} />
        </FieldFrame>
      </DeferredContent>
    </Screen>
  );
}

function ReturningVehicleEditor({
  businessId,
  garageVehicleId,
}: {
  businessId: string;
  garageVehicleId: string;
}) {
  const { t } = useTranslation();
  const query = useCustomerVehicle(garageVehicleId);
  return (
    <QueryScreen title={t('jobs.newJob')} query={query}>
      {entry => <NewJobEditor businessId={businessId} initialEntry={entry} />}
    </QueryScreen>
  );
}

export function NewJobScreen({ route }: RouteProps<'NewJob'>) {
  const { t } = useTranslation();
  return (
    <BusinessScreen title={t('jobs.newJob')}>
      {business =>
        route.params ? (
          <ReturningVehicleEditor businessId={business.id} {...route.params} />
        ) : (
          <NewJobEditor businessId={business.id} initialEntry={{}} />
        )
      }
    </BusinessScreen>
  );
}
