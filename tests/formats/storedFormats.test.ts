import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { createFakeDevice } from '../../dev/fakes/createFakeDevice';
import { createMemoryStorageFactory } from '../../dev/fakes/MemoryStorage';
import { sumSchemaRevisions } from '../../domain/records/schemaRevision';
import { callables } from '../../domain/registry/callables';
import { COLLECTION_NAMES, getCollectionDefinition } from '../../domain/registry/collections';
import { commands } from '../../domain/registry/commands';
import { createLocalAccount } from '../support/createLocalAccount';
import { CUSTOMER } from '../support/jobFixtures';

// Each directory holds what one release stored or sent. Never edit a released one: add the next.
const RELEASES = readdirSync(__dirname).filter(name => /^v\d+$/.test(name));

function readFixture(release, name) {
  return JSON.parse(readFileSync(join(__dirname, release, `${name}.json`), 'utf8'));
}

/** Opens an account whose device storage holds the release's keys and values. */
async function openStoredAccount(release) {
  const device = createFakeDevice(createMemoryStorageFactory());
  for (const { storage, key, value } of readFixture(release, 'deviceStorage')) {
    await device.openStorage(storage).setItem(key, JSON.stringify(value));
  }
  return createLocalAccount(CUSTOMER, device);
}

function getStoredValues(release, storageName, keyPrefix = '') {
  return readFixture(release, 'deviceStorage')
    .filter(({ storage, key }) => storage === storageName && key.startsWith(keyPrefix))
    .map(({ value }) => value);
}

it.each([
  ['records', COLLECTION_NAMES],
  ['commandInputs', Object.keys(commands)],
  ['callableInputs', Object.keys(callables)],
])('has %s for every name in the registry', (fixtureName, expectedNames) => {
  const names = RELEASES.flatMap(release => Object.keys(readFixture(release, fixtureName)));

  expect(new Set(names)).toEqual(new Set(expectedNames));
});

describe.each(RELEASES)('release %s', release => {
  it.each(Object.entries(readFixture(release, 'records')))(
    'keeps every field of a record in %s',
    (collection, record) => {
      expect(getCollectionDefinition(collection).schema.parse(record)).toMatchObject(record);
    },
  );

  it.each(Object.entries(readFixture(release, 'commandInputs')))(
    'keeps every field of the input of command %s',
    (name, input) => {
      expect(commands[name].inputSchema.parse(input)).toMatchObject(input);
    },
  );

  it.each(Object.entries(readFixture(release, 'callableInputs')))(
    'keeps every field of the input of callable %s',
    (name, input) => {
      expect(callables[name].inputSchema.parse(input)).toMatchObject(input);
    },
  );

  it('opens the Outbox', async () => {
    const { outbox } = await openStoredAccount(release);
    const expectedEntries = getStoredValues(release, 'outbox-customer').map(entry =>
      entry.type === 'command' ? { ...entry, schemaRevision: sumSchemaRevisions() } : entry,
    );

    expect(outbox.queue.getEntries()).toMatchObject(expectedEntries);
  });

  it('opens the upload queue', async () => {
    const { files } = await openStoredAccount(release);

    expect(files.uploads.getEntries()).toMatchObject(getStoredValues(release, 'uploads-customer'));
  });

  it('finds a cached record through its index', async () => {
    const { database } = await openStoredAccount(release);
    const [{ record }] = getStoredValues(release, 'records-customer', 'record/jobs/');

    expect(await database.cache.queryRecords('jobs', { view: 'open' })).toMatchObject([record]);
  });

  it('opens the sync cursors', async () => {
    const { sync } = await openStoredAccount(release);
    const [expectedState] = getStoredValues(release, 'records-customer', 'syncState');

    expect(sync.state.values.getValue()).toMatchObject(expectedState);
  });
});
