import type { RecordWrite } from '../records/recordWrites';
import { commands, isCommandName } from '../registry/commands';
import { CommandError } from './CommandError';
import type { Command, CommandContext } from './defineCommand';
import { parseInput } from './parseInput';

/** Validates the input and executes the named command. The phone and the server both call this. */
export async function executeCommand(
  name: string,
  input: unknown,
  context: CommandContext,
): Promise<RecordWrite[]> {
  if (!isCommandName(name)) {
    throw new CommandError('invalid_input', { field: 'name' });
  }
  const command: Command = commands[name];
  return command.execute(parseInput(command.inputSchema, input), context);
}
