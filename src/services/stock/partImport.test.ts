import { createCsvFile } from '../../../dev/client/stockFactories';
import { createRandom } from '../../../dev/generators/createRandom';
import { generatePartsCsv } from '../../../dev/generators/generatePartsCsv';
import { createLocalAccount } from '../../../tests/support/createLocalAccount';
import { OWNER } from '../../../tests/support/jobFixtures';
import { TimeoutError } from '../../utils/withTimeout';
import { OutboxSender } from '../outbox/OutboxSender';
import { previewPartImport, submitPartImport } from './partImport';

async function createImportAccount(rowCount) {
  const account = await createLocalAccount(OWNER);
  const file = createCsvFile(generatePartsCsv(createRandom(1), rowCount, 'A'));
  const { rows } = await previewPartImport(account, 'garage', file);
  await submitPartImport(account.outbox, { businessId: 'garage', isListed: false, rows });
  return { account, file };
}

it('changes nothing when the same file is imported again', async () => {
  const { account, file } = await createImportAccount(250);

  expect(await previewPartImport(account, 'garage', file)).toMatchObject({
    rows: [],
    unchangedCount: 250,
  });
});

it('sends an import in smaller requests after a failed one', async () => {
  const { account } = await createImportAccount(400);
  const sendCommands = jest.fn().mockRejectedValue(new TimeoutError(30_000));
  const sender = new OutboxSender({
    outbox: account.outbox,
    cache: account.database.cache,
    transport: { sendCommands },
    isOnline: account.device.isOnline,
  });

  await sender.sendNextBatch();
  await sender.sendNextBatch();

  expect(sendCommands.mock.calls.map(([requests]) => requests.length)).toEqual([4, 1]);
});

it('rejects a file over 5 MB whose size the picker does not report', async () => {
  const file = { ...createCsvFile('é'.repeat(3 * 1024 * 1024)), sizeBytes: null };

  const preview = await previewPartImport(await createLocalAccount(OWNER), 'garage', file);

  expect(preview.errors).toMatchObject([{ code: 'file_too_large' }]);
});

it('finds a SKU that is repeated hundreds of rows later', async () => {
  const text = `${generatePartsCsv(createRandom(1), 600, 'A')}\r\nA-0,Fan belt,1,0,500`;

  const preview = await previewPartImport(
    await createLocalAccount(OWNER),
    'garage',
    createCsvFile(text),
  );

  expect(preview.errors).toMatchObject([{ rowNumber: 602, code: 'sku_duplicated' }]);
});

it('reports its progress through the rows of a file', async () => {
  const file = createCsvFile(generatePartsCsv(createRandom(1), 300, 'A'));
  const onProgress = jest.fn();

  await previewPartImport(await createLocalAccount(OWNER), 'garage', file, onProgress);

  expect(onProgress.mock.calls.flat()).toEqual([
    { doneRowCount: 250, rowCount: 300 },
    { doneRowCount: 300, rowCount: 300 },
  ]);
});
