import { z } from 'zod';
import { accountCallables } from './account';
import { garageCallables } from './garage';
import { stockCallables } from './stock';

/** Contracts of the actions that need the server's response at once. They are never queued. */
export const callables = {
  ...accountCallables,
  ...garageCallables,
  ...stockCallables,
};

export type CallableName = keyof typeof callables;
export type CallableInput<Name extends CallableName> = z.input<
  (typeof callables)[Name]['inputSchema']
>;
export type CallableOutput<Name extends CallableName> = z.output<
  (typeof callables)[Name]['outputSchema']
>;
