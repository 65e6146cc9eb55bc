import { z } from 'zod';
import type { Profile } from '../account/profile';
import type { RecordReader } from '../records/RecordReader';
import type { RecordWrite } from '../records/recordWrites';

/** Reads return only the records that the actor may read, on the phone and on the server. */
export interface CommandContext extends RecordReader {
  actor: Profile;
  /** Unique per command and stable across replays; a prefix for derived record ids. */
  commandId: string;
  /** When the user acted, capped at server time. Never use it for expiry or access. */
  occurredAt: number;
}

export interface Command<Schema extends z.ZodType = z.ZodType> {
  inputSchema: Schema;
  execute(input: z.output<Schema>, context: CommandContext): Promise<RecordWrite[]>;
}

/** Sync status describes a queued command by the first record that execute returns. */
export function defineCommand<Schema extends z.ZodType>(
  inputSchema: Schema,
  execute: Command<Schema>['execute'],
): Command<Schema> {
  return { inputSchema, execute };
}
