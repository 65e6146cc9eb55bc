import { z } from 'zod';

/** Returns null when text is missing, is not JSON, or fails the schema. */
export function parseJson<Value>(
  text: string | null | undefined,
  schema: z.ZodType<Value>,
): Value | null {
  try {
    return text ? schema.parse(JSON.parse(text)) : null;
  } catch {
    return null;
  }
}
