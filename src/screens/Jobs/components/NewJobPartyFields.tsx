import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { CustomerVehicle } from '../../../../domain/customers/customerVehicle';
import { getVehicleName } from '../../../../domain/vehicles/vehicle';
import { PlateBadge } from '../../../components/content/PlateBadge';
import { FieldRow } from '../../../components/forms/FieldRow';
import { FormTextField } from '../../../components/forms/FormTextField';
import { ListCard } from '../../../components/layout/ListCard';
import { ListRow } from '../../../components/layout/ListRow';
import { SectionTitle } from '../../../components/layout/SectionTitle';
import { VEHICLE_ICONS } from '../../../constants/icons';
import { ContactRow } from '../../Customers/components/ContactRow';
import { VehicleTypeControl } from '../../Customers/components/VehicleTypeControl';
import { getSelectionValues, setNewJobValues, type NewJobForm } from '../hooks/useNewJobForm';
import { ReturningMatches } from './ReturningMatches';

interface NewJobPartyFieldsProps {
  form: NewJobForm;
  entries: CustomerVehicle[];
}

function VehicleFields({ form, entries }: NewJobPartyFieldsProps) {
  const { t } = useTranslation();
  const vehicleId = useWatch({ control: form.control, name: 'vehicleId' });
  const type = useController({ control: form.control, name: 'type' }).field;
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
          <ListRow
            icon={VEHICLE_ICONS[vehicle.type]}
            title={getVehicleName(vehicle)}
            trailing={<PlateBadge plate={vehicle.plate} />}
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
        label={t('customers.plate')}
        hint={entries.length > 0 ? t('customers.lookupHint') : undefined}
      />
      <ReturningMatches form={form} name="plate" entries={entries} />
      <VehicleTypeControl value={type.value} onChange={type.onChange} />
      <FieldRow>
        <FormTextField
          form={form}
          name="make"
          nextName="model"
          kind="name"
          label={t('customers.make')}
        />
        <FormTextField
          form={form}
          name="model"
          nextName="phone"
          kind="name"
          label={t('customers.model')}
        />
      </FieldRow>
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
