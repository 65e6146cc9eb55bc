import { expireOfferedTrip } from '../../../domain/delivery/offerWrites';
import { createRecordReader } from '../../../domain/records/RecordReader';
import { deleteRecord } from '../../../domain/records/recordWrites';
import { getDatabase } from '../database/getDatabase';
import { runRecordTransaction } from '../database/runRecordTransaction';

/** Expires the trips that nobody accepted in time, and deletes every offer past its expiresAt. */
export async function sweepExpiredOffers(): Promise<void> {
  const snapshot = await getDatabase()
    .collection('offers')
    .where('expiresAt', '<=', Date.now())
    .select('tripId')
    .get();

  for (const tripId of new Set<string>(snapshot.docs.map(document => document.get('tripId')))) {
    await runRecordTransaction(async transaction => {
      const reader = createRecordReader(transaction);
      transaction.stageWrites(await expireOfferedTrip(reader, { id: tripId }));
      const offers = await reader.findRecords('offers', { tripId });
      transaction.stageWrites(offers.map(offer => deleteRecord('offers', offer)));
    });
  }
}
