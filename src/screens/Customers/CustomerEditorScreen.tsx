import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import type { CustomerVehicle } from '../../../domain/customers/customerVehicle';
import { Button } from '../../components/controls/Button';
import { Banner } from '../../components/feedback/Banner';
import { FormTextField } from '../../components/forms/FormTextField';
import { SectionTitle } from '../../components/layout/SectionTitle';
import { QueryScreen } from '../../components/screen/QueryScreen';
import { Screen } from '../../components/screen/Screen';
import { useAccount } from '../../hooks/useAccount';
import { useFormSubmission } from '../../hooks/useFormSubmission';
import { useZodForm } from '../../hooks/useZodForm';
import type { RouteProps } from '../../navigation/routes';
import { joinDetails } from '../../utils/joinDetails';
import { tinField } from '../Business/digitFields';
import { VehicleModelFields } from '../Vehicles/components/VehicleModelFields';
import { useCustomerVehicle } from './hooks/useCustomerVehicles';
import { getPartyFormValues, partyFormSchema } from './partyFormSchema';

const formSchema = partyFormSchema.extend({ tin: tinField });

function CustomerEditor({ entry }: { entry: CustomerVehicle }) {
  const { t } = useTranslation();
  const { outbox } = useAccount();
  const form = useZodForm(formSchema, {
    ...getPartyFormValues(entry),
    tin: entry.customer.tin ?? '',
  });
  const { submitForm, errorMessage } = useFormSubmission(form, {
    saveValues: ({ name, phone, tin, ...vehicle }) =>
      outbox.submitCommand('updateCustomerVehicle', {
        customer: { name, phone, tin },
        vehicle: { ...vehicle, id: entry.id },
      }),
    successMessage: t('customers.saved'),
  });

  return (
    <Screen
      title={t('changes.updateCustomerVehicle')}
      subtitle={joinDetails(entry.vehicle.plate, entry.customer.name)}
      errorMessage={errorMessage}
      footer={<Button label={t('common.save')} onPress={submitForm} />}
    >
      <Banner tone="info" icon="information-circle-outline" message={t('customers.editHint')} />
      <SectionTitle title={t('customers.customer')} />
      <FormTextField
        form={form}
        name="name"
        nextName="phone"
        kind="name"
        label={t('customers.name')}
      />
      <FormTextField
        form={form}
        name="phone"
        nextName="tin"
        kind="phone"
        autoComplete="off"
        label={t('common.phone')}
      />
      <FormTextField
        form={form}
        name="tin"
        nextName="plate"
        kind="integer"
        label={t('business.tin')}
        placeholder={t('common.optional')}
        errorMessage={form.formState.errors.tin && t('business.tinInvalid')}
      />
      <SectionTitle title={t('customers.vehicle')} />
      <FormTextField
        form={form}
        name="plate"
        nextName="make"
        kind="code"
        label={t('vehicles.plate')}
      />
      <FormProvider {...form}>
        <VehicleModelFields onComplete={() => Keyboard.dismiss()} />
      </FormProvider>
    </Screen>
  );
}

export function CustomerEditorScreen({ route }: RouteProps<'CustomerEditor'>) {
  const { t } = useTranslation();
  const query = useCustomerVehicle(route.params.garageVehicleId);
  return (
    <QueryScreen title={t('changes.updateCustomerVehicle')} query={query}>
      {entry => <CustomerEditor entry={entry} />}
    </QueryScreen>
  );
}
