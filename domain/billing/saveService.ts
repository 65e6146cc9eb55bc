import { assertBusinessOwner } from '../commands/authorization';
import { CommandError } from '../commands/CommandError';
import { defineCommand } from '../commands/defineCommand';
import { upsertRecord } from '../records/recordWrites';
import { getOwnerScope } from '../records/scopes';
import { savedServiceSchema } from './savedService';

const inputSchema = savedServiceSchema.pick({
  id: true,
  businessId: true,
  name: true,
  lines: true,
});

export const saveService = defineCommand(inputSchema, async (input, context) => {
  const existingService = await context.findRecord('savedServices', input.id);

  assertBusinessOwner(context.actor, input.businessId);
  if (input.lines.length === 0) {
    throw new CommandError('lines_empty');
  }

  const readScopes = [getOwnerScope(input.businessId)];
  return [upsertRecord('savedServices', existingService, { ...input, readScopes })];
});
