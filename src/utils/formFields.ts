import { z } from 'zod';
import {
  parseInteger,
  parseMoney,
  parseQuantity,
  type ParsedNumber,
} from '../../domain/input/parseNumber';
import { parsePhone } from '../../domain/input/phoneNumber';

// These schemas turn typed text into values. Pipe each into the domain schema that holds its limits.

export function createNumberField(parseText: (text: string) => ParsedNumber) {
  return z.string().transform((text, context) => {
    const result = parseText(text);
    if ('error' in result) {
      context.addIssue({ code: 'custom', params: { code: result.error, text: text.trim() } });
      return z.NEVER;
    }
    return result.value;
  });
}

export const moneyField = createNumberField(parseMoney);
export const integerField = createNumberField(text => parseInteger(text.replace(/km\s*$/i, '')));
export const quantityField = createNumberField(parseQuantity);
export const percentageField = createNumberField(text => parseQuantity(text.replace(/%\s*$/, '')));

export const phoneField = z
  .string()
  .trim()
  .min(1)
  .transform((text, context) => {
    const phone = parsePhone(text);
    if (!phone) {
      context.addIssue({ code: 'custom', params: { code: 'phone' } });
      return z.NEVER;
    }
    return phone;
  });

/** Makes a field optional: blank text becomes null. */
export function allowBlank<Value>(field: z.ZodType<Value, string>) {
  return z
    .string()
    .transform(text => text.trim() || null)
    .pipe(field.nullable());
}
