import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  searchCustomerVehicles,
  type CustomerVehicle,
} from '../../../../domain/customers/customerVehicle';
import { FieldFrame } from '../../../components/forms/FieldFrame';
import { ListCard } from '../../../components/layout/ListCard';
import { CustomerVehicleRow } from '../../Customers/components/CustomerVehicleRow';
import { getSelectionValues, setNewJobValues, type NewJobForm } from '../hooks/useNewJobForm';

const MIN_QUERY_LENGTH = 3;
const MAX_MATCH_COUNT = 4;

interface ReturningMatchesProps {
  form: NewJobForm;
  /** The field whose text is searched for. */
  name: 'plate' | 'phone' | 'name';
  entries: CustomerVehicle[];
}

/** Returning customers who match a field's text. Selecting one fills in the customer and the vehicle. */
export function ReturningMatches({ form, name, entries }: ReturningMatchesProps) {
  const { t } = useTranslation();
  const query = useWatch({ control: form.control, name });
  const matches =
    query.trim().length < MIN_QUERY_LENGTH ? [] : searchCustomerVehicles(entries, query);

  function selectEntry(entry: CustomerVehicle) {
    const values = getSelectionValues(entry);
    const typedPlate = form.getValues('plate');
    // A plate that is typed already and matches nothing here belongs to the customer's other vehicle.
    const isOtherVehicle = searchCustomerVehicles([entry], typedPlate).length === 0;
    setNewJobValues(
      form,
      isOtherVehicle
        ? { customerId: values.customerId, name: values.name, phone: values.phone }
        : values,
    );
  }

  if (matches.length === 0) {
    return null;
  }
  return (
    <FieldFrame label={t('customers.returning')}>
      <ListCard>
        {matches.slice(0, MAX_MATCH_COUNT).map(entry => (
          <CustomerVehicleRow key={entry.id} entry={entry} onPress={() => selectEntry(entry)} />
        ))}
      </ListCard>
    </FieldFrame>
  );
}
