import { z } from 'zod';
import commandInputs from '../../tests/formats/v1/commandInputs.json';
import storedRecords from '../../tests/formats/v1/records.json';
import { InMemoryRecords } from '../../tests/support/InMemoryRecords';
import { createActor } from '../../tests/support/jobFixtures';
import { callables } from './callables';
import { commands } from './commands';

const COMPETITOR = createActor('competitor', 'Innocent', ['owner:other', 'staff:other']);
/** These succeed for any actor, and write at most the actor's own records. */
const UNRESTRICTED_COMMANDS = [
  'declineOffer',
  'markNotificationsRead',
  'requestSettlement',
  'updateProfile',
];

function createStoredRecords() {
  return new InMemoryRecords(
    Object.entries(storedRecords).map(([collection, record]) => ({ collection, record })),
  );
}

function isUnbounded(schema) {
  if (schema.type === 'array') {
    return !schema.maxItems;
  }
  const hasBoundedPattern = schema.pattern && !/[*+]\$$/.test(schema.pattern);
  return (
    schema.type === 'string' &&
    !(schema.maxLength || schema.enum || schema.const || hasBoundedPattern)
  );
}

/** Returns the paths of the strings and arrays without a maximum size in a JSON Schema. */
function findUnboundedPaths(schema, path = '') {
  if (typeof schema !== 'object' || schema === null) {
    return [];
  }
  return isUnbounded(schema)
    ? [path]
    : Object.entries(schema).flatMap(([key, child]) => findUnboundedPaths(child, `${path}/${key}`));
}

it.each(Object.keys(commands).filter(name => !UNRESTRICTED_COMMANDS.includes(name)))(
  "%s rejects another business's ids",
  async name => {
    const result = createStoredRecords().runCommand(COMPETITOR, name, commandInputs[name]);

    await expect(result).rejects.toMatchObject({
      code: expect.stringMatching(
        /^(record_not_found|record_exists|permission_denied|cart_changed)$/,
      ),
    });
  },
);

it.each(UNRESTRICTED_COMMANDS)("%s leaves another party's records unchanged", async name => {
  const records = createStoredRecords();

  await records.runCommand(COMPETITOR, name, commandInputs[name]);

  for (const [collection, record] of Object.entries(storedRecords)) {
    expect(records.getRecord(collection, record.id)).toBe(record);
  }
});

it.each(Object.entries({ ...commands, ...callables }))(
  '%s limits the size of every string and array',
  (_name, { inputSchema }) => {
    expect(findUnboundedPaths(z.toJSONSchema(inputSchema, { io: 'input' }))).toEqual([]);
  },
);
