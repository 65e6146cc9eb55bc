import { FormProvider, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { CustomerVehicle } from '../../../../domain/customers/customerVehicle';
import { getVehicleName } from '../../../../domain/vehicles/vehicle';
import { FormTextField } from '../../../components/forms/FormTextField';
import { ListCard } from '../../../components/layout/ListCard';
import { SectionTitle } from '../../../components/layout/SectionTitle';
import { ContactRow } from '../../Customers/components/ContactRow';
import { VehiclePlateRow } from '../../Customers/components/VehiclePlateRow';
import { VehicleModelFields } from '../../Vehicles/components/VehicleModelFields';
import { getSelectionValues, setNewJobValues, type NewJobForm } from '../hooks/useNewJobForm';
import { ReturningMatches } from './ReturningMatches';

interface NewJobPartyFieldsProps {
  form: NewJobForm;
  entries: CustomerVehicle[];
}

function VehicleFields({ form, entries }: NewJobPartyFieldsProps) {
  const { t } = useTranslation();
  const [vehicleId, customerId] = useWatch({
    control: form.control,
    name: ['vehicleId', 'customerId'],
  });
  const entry = entries.find(({ id }) => id === vehicleId);

  if (entry) {
    const { customer, vehicle } = entry;
    return (
      <>
        <SectionTitle
          title={t('customers.vehicle')}
          action={{
            label: t('customers.otherVehicle'),
            onPress: () => setNewJobValues(form, getSelectionValues({ customer })),
          }}
        />
        <ListCard>
          <VehiclePlateRow
            type={vehicle.type}
            name={getVehicleName(vehicle)}
            plate={vehicle.plate}
          />
        </ListCard>
      </>
    );
  }
  return (
    <>
      <SectionTitle title={t('customers.vehicle')} />
      <FormTextField
        form={form}
        name="plate"
        nextName="make"
        kind="code"
        autoFocus
        label={t('vehicles.plate')}
        hint={entries.length > 0 ? t('customers.lookupHint') : undefined}
      />
      <ReturningMatches form={form} name="plate" entries={entries} />
      <FormProvider {...form}>
        <VehicleModelFields
          onComplete={() => form.setFocus(customerId ? 'description' : 'phone')}
        />
      </FormProvider>
    </>
  );
}

function CustomerFields({ form, entries }: NewJobPartyFieldsProps) {
  const { t } = useTranslation();
  const [customerId, phone] = useWatch({ control: form.control, name: ['customerId', 'phone'] });
  const customer = entries.find(entry => entry.customer.id === customerId)?.customer;

  // The vehicle's details stay, but it gets a new record, so each owner has a history of their own.
  const clearCustomer = () =>
    setNewJobValues(form, { customerId: null, vehicleId: null, name: '', phone: '' });

  if (customer) {
    return (
      <>
        <SectionTitle
          title={t('customers.customer')}
          action={{ label: t('customers.newOwner'), onPress: clearCustomer }}
        />
        <ListCard>
          <ContactRow name={customer.name} phone={customer.phone} />
        </ListCard>
      </>
    );
  }
  return (
    <>
      <SectionTitle title={t('customers.customer')} />
      <FormTextField
        form={form}
        name="phone"
        nextName="name"
        kind="phone"
        autoComplete="off"
        label={t('common.phone')}
        placeholder={t('common.optional')}
      />
      <ReturningMatches form={form} name="phone" entries={entries} />
      <FormTextField
        form={form}
        name="name"
        nextName="description"
        kind="name"
        label={t('customers.name')}
      />
      {!phone && <ReturningMatches form={form} name="name" entries={entries} />}
    </>
  );
}

/** Each half shows its selected record, or else the fields for a new one. */
export function NewJobPartyFields(props: NewJobPartyFieldsProps) {
  return (
    <>
      <VehicleFields {...props} />
      <CustomerFields {...props} />
    </>
  );
}
