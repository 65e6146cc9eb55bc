import { z } from 'zod';
import { accountCallables } from './account';
import { deliveryCallables } from './delivery';
import { garageCallables } from './garage';
import { messagingCallables } from './messaging';

/** Contracts of the actions that need the server's response at once. They are never queued. */
export const callables = {
  ...accountCallables,
  ...garageCallables,
  ...deliveryCallables,
  ...messagingCallables,
};

export type CallableName = keyof typeof callables;
export type CallableInput<Name extends CallableName> = z.input<
  (typeof callables)[Name]['inputSchema']
>;
export type CallableOutput<Name extends CallableName> = z.output<
  (typeof callables)[Name]['outputSchema']
>;
