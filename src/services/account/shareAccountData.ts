import { COLLECTION_NAMES } from '../../../domain/registry/collections';
import { getKigaliDate } from '../../../domain/time/kigaliTime';
import { shareTextFile } from '../export/shareExport';
import { Account } from './Account';

/** Shares every record on this phone as one JSON file, keyed by collection. */
export async function shareAccountData(
  account: Account,
  onProgress?: (recordCount: number) => void,
): Promise<void> {
  const exportedOn = getKigaliDate(account.device.getCurrentTime());
  const email = account.connection.firebase.auth.currentUser?.email ?? null;
  let recordCount = 0;

  // A garage's records can exceed the phone's memory, so the JSON is written in pieces.
  await shareTextFile(account, `dukanike-${exportedOn}`, 'json', async appendText => {
    await appendText(
      `{"formatVersion":1,"exportedOn":"${exportedOn}","email":${JSON.stringify(email)},"collections":{`,
    );
    for (const [index, collection] of COLLECTION_NAMES.entries()) {
      await appendText(`${index > 0 ? ',' : ''}\n"${collection}":[`);
      let separator = '\n';
      await account.database.getOverlay().streamRecords(collection, async records => {
        await appendText(separator + records.map(record => JSON.stringify(record)).join(',\n'));
        separator = ',\n';
        recordCount += records.length;
        onProgress?.(recordCount);
      });
      await appendText(']');
    }
    await appendText('}}\n');
  });
}
