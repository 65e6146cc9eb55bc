import type { UseFormReturn } from 'react-hook-form';
import { z } from 'zod';
import { STANDARD_TAX_RATE_PCT, taxRateSchema } from '../../../../domain/billing/pricing';
import { newBusinessSchema, type Business } from '../../../../domain/business/business';
import { formatPhone } from '../../../../domain/input/phoneNumber';
import { positionSchema } from '../../../../domain/records/fieldSchemas';
import { useFormatters } from '../../../hooks/useFormatters';
import { useIdentity } from '../../../hooks/useIdentity';
import { useZodForm } from '../../../hooks/useZodForm';
import { percentageField, phoneField } from '../../../utils/formFields';
import { mobileMoneyCodeField, tinField } from '../digitFields';

const formSchema = newBusinessSchema
  .pick({ name: true, landmark: true, services: true })
  .extend({
    phone: phoneField,
    position: positionSchema.nullable().pipe(positionSchema),
    isMobile: z.boolean(),
    openingHours: newBusinessSchema.shape.openingHours.unwrap(),
    mobileMoneyCode: mobileMoneyCodeField,
    tin: tinField,
    defaultTaxRatePct: percentageField.pipe(taxRateSchema),
  })
  .transform(({ position, ...values }) => ({ ...values, ...position }));

export type BusinessForm = UseFormReturn<
  z.input<typeof formSchema>,
  unknown,
  z.output<typeof formSchema>
>;

/** business is omitted for a new one. */
export function useBusinessForm(business?: Business): BusinessForm {
  const { formatQuantity } = useFormatters();
  const { profile } = useIdentity();

  return useZodForm(formSchema, {
    name: business?.name ?? '',
    phone: formatPhone(business?.phone ?? profile?.phone ?? ''),
    landmark: business?.landmark ?? '',
    position: business ? { lat: business.lat, lng: business.lng } : null,
    services: business?.services ?? [],
    isMobile: business?.isMobile ?? false,
    openingHours: business?.openingHours ?? null,
    mobileMoneyCode: business?.mobileMoneyCode ?? '',
    tin: business?.tin ?? '',
    defaultTaxRatePct: formatQuantity(business?.defaultTaxRatePct ?? STANDARD_TAX_RATE_PCT),
  });
}
