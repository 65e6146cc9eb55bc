import type { UseFormReturn } from 'react-hook-form';
import { z } from 'zod';
import type { CustomerVehicle } from '../../../../domain/customers/customerVehicle';
import { idSchema, photoIdsSchema } from '../../../../domain/records/fieldSchemas';
import { useZodForm } from '../../../hooks/useZodForm';
import { getPartyFormValues, partyFormSchema } from '../../Customers/partyFormSchema';
import { intakeFormSchema } from '../intakeFormSchema';

const formSchema = partyFormSchema.extend({
  ...intakeFormSchema.shape,
  /** The ids of selected records; null while the details are typed. */
  customerId: idSchema.nullable(),
  vehicleId: idSchema.nullable(),
  photoIds: photoIdsSchema,
});

export type NewJobForm = UseFormReturn<
  z.input<typeof formSchema>,
  unknown,
  z.output<typeof formSchema>
>;
type NewJobFormValues = z.input<typeof formSchema>;

export function getSelectionValues(entry: Partial<CustomerVehicle>) {
  return {
    ...getPartyFormValues(entry),
    customerId: entry.customer?.id ?? null,
    vehicleId: entry.vehicle?.id ?? null,
  };
}

export function setNewJobValues(form: NewJobForm, changes: Partial<NewJobFormValues>): void {
  form.reset({ ...form.getValues(), ...changes }, { keepDefaultValues: true });
}

export function useNewJobForm(initialEntry: Partial<CustomerVehicle>): NewJobForm {
  return useZodForm(formSchema, {
    ...getSelectionValues(initialEntry),
    description: '',
    odometerKm: '',
    promisedAt: null,
    photoIds: [],
  });
}
