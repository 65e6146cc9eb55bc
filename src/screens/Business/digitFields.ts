import { z } from 'zod';
import { newBusinessSchema } from '../../../domain/business/business';
import { tinSchema } from '../../../domain/business/tinSchema';
import { allowBlank } from '../../utils/formFields';

function createDigitsField(schema: z.ZodString) {
  return allowBlank(
    z
      .string()
      .transform(text => text.replace(/[\s.,-]/g, ''))
      .pipe(schema),
  );
}

// Both are optional, and accept the separators with which people group digits.
export const tinField = createDigitsField(tinSchema);
export const mobileMoneyCodeField = createDigitsField(
  newBusinessSchema.shape.mobileMoneyCode.unwrap().unwrap(),
);
