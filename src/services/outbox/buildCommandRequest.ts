import type { CommandRequest } from '../../../domain/commands/protocol';
import { LIMITS } from '../../../domain/limits';
import type { CommandEntry } from './outboxEntry';

export function buildCommandRequest({
  id,
  name,
  input,
  occurredAt,
  sendCount,
  predictedWrites,
}: CommandEntry): CommandRequest {
  const prefetchKeys = predictedWrites
    .filter(({ record }) => record.version > 1)
    .slice(0, LIMITS.prefetchKeyCount)
    .map(({ collection, record }) => ({ collection, id: record.id }));
  return { id, name, input, occurredAt, sendCount, prefetchKeys };
}
