import '../support/connectAdminSdk';
import { createRecord } from '../../domain/records/recordWrites';
import { runRecordTransaction } from '../../functions/src/database/runRecordTransaction';
import { createId } from '../../src/utils/createId';
import { fetchServerRecords } from '../support/serverRecords';

function createInvalidArgumentError(message) {
  return Object.assign(new Error(`3 INVALID_ARGUMENT: ${message}`), { code: 3 });
}

const CLOSED_ERROR = createInvalidArgumentError('Transaction is invalid or closed.');

it('commits only the attempt that follows a closed transaction', async () => {
  const businessId = createId();
  let attemptCount = 0;

  await runRecordTransaction(async transaction => {
    attemptCount += 1;
    const fields = { id: createId(), businessId, lastValue: attemptCount, readScopes: [] };
    transaction.stageWrites([createRecord('counters', fields)]);
    if (attemptCount === 1) {
      throw CLOSED_ERROR;
    }
  });

  expect(await fetchServerRecords('counters', { businessId })).toMatchObject([{ lastValue: 2 }]);
});

it.each([
  ['a transaction that is always closed', CLOSED_ERROR, 5],
  ['another invalid argument', createInvalidArgumentError('Document is too large.'), 1],
])('stops retrying %s', async (_description, error, expectedAttemptCount) => {
  const operation = jest.fn().mockRejectedValue(error);

  await expect(runRecordTransaction(operation)).rejects.toBe(error);

  expect(operation).toHaveBeenCalledTimes(expectedAttemptCount);
});
