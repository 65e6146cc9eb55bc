import { z } from 'zod';
import { orderSchema, type Order } from '../../../../domain/orders/order';
import type { Fulfilment } from '../../../../domain/orders/orderStatus';
import {
  idSchema,
  nameSchema,
  noteSchema,
  positionSchema,
} from '../../../../domain/records/fieldSchemas';
import { useZodForm } from '../../../hooks/useZodForm';
import { allowBlank } from '../../../utils/formFields';

/** A garage receives at its own address, so only a customer's delivery needs one. */
function createFormSchema(isCustomer: boolean) {
  const needsAddress = (fulfilment: Fulfilment) => isCustomer && fulfilment === 'delivery';
  const params = { code: 'required' };
  return z
    .object({
      fulfilment: orderSchema.shape.fulfilment,
      landmark: allowBlank(nameSchema),
      position: positionSchema.nullable(),
      note: noteSchema,
      linkedJobId: idSchema.nullable(),
    })
    .refine(values => !needsAddress(values.fulfilment) || values.landmark, {
      path: ['landmark'],
      params,
    })
    .refine(values => !needsAddress(values.fulfilment) || values.position, {
      path: ['position'],
      params,
    })
    .transform(({ landmark, position, ...values }) => ({
      ...values,
      address: landmark && position ? { landmark, position } : null,
    }));
}

export function useCartForm(cart: Order) {
  return useZodForm(createFormSchema(cart.garageId === null), {
    fulfilment: cart.fulfilment,
    landmark: cart.buyer.landmark ?? '',
    position: cart.buyer.position,
    note: cart.note,
    linkedJobId: cart.jobId,
  });
}
