import { z } from 'zod';
import { accountCommands } from './account';
import { deliveryCommands } from './delivery';
import { diagnosticsCommands } from './diagnostics';
import { garageCommands } from './garage';
import { messagingCommands } from './messaging';
import { stockCommands } from './stock';
import { vehicleCommands } from './vehicles';

/** Business changes. They are queued in the Outbox, so they work offline. */
export const commands = {
  ...accountCommands,
  ...garageCommands,
  ...vehicleCommands,
  ...stockCommands,
  ...deliveryCommands,
  ...messagingCommands,
  ...diagnosticsCommands,
};

export type CommandName = keyof typeof commands;
export type CommandInput<Name extends CommandName> = z.input<
  (typeof commands)[Name]['inputSchema']
>;

export function isCommandName(name: string): name is CommandName {
  return Object.hasOwn(commands, name);
}
