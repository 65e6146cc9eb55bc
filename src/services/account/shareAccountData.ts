import { Base64 } from 'js-base64';
import { COLLECTION_NAMES } from '../../../domain/registry/collections';
import { getKigaliDate } from '../../../domain/time/kigaliTime';
import { shareBase64File } from '../export/shareExport';
import { Account } from './Account';

/** Shares every record on this phone as one JSON file, keyed by collection. */
export async function shareAccountData(account: Account): Promise<void> {
  const collections: Record<string, unknown[]> = {};
  for (const collection of COLLECTION_NAMES) {
    const records = await account.database.queryRecords(collection);
    if (records.length > 0) {
      collections[collection] = records;
    }
  }
  const exportedOn = getKigaliDate(account.device.getCurrentTime());
  const email = account.connection.firebase.auth.currentUser?.email ?? null;
  const text = JSON.stringify({ formatVersion: 1, exportedOn, email, collections }, null, 2);
  await shareBase64File(account, `dukanike-${exportedOn}`, 'json', Base64.encode(text));
}
