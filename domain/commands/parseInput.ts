import { z } from 'zod';
import { CommandError } from './CommandError';

/** Throws CommandError invalid_input, naming the first field that fails the schema. */
export function parseInput<Schema extends z.ZodType>(
  schema: Schema,
  input: unknown,
): z.output<Schema> {
  const result = schema.safeParse(input);
  if (!result.success) {
    throw new CommandError('invalid_input', {
      field: result.error.issues[0]?.path.join('.') ?? '',
    });
  }
  return result.data;
}
