import '../support/connectAdminSdk';
import { getDatabase } from '../../functions/src/database/getDatabase';
import { runRecordTransaction } from '../../functions/src/database/runRecordTransaction';
import { registerCleanup } from '../support/cleanup';

function failNextTransaction(code, message) {
  const spy = jest.spyOn(getDatabase(), 'runTransaction');
  spy.mockRejectedValueOnce(Object.assign(new Error(message), { code }));
  registerCleanup(() => spy.mockRestore());
}

it.each([
  [10, 'ABORTED: Transaction lock timeout.'],
  [3, 'INVALID_ARGUMENT: Transaction is invalid or closed.'],
])('runs a transaction again after contention error %i', async (code, message) => {
  failNextTransaction(code, message);

  expect(await runRecordTransaction(async () => 'committed')).toBe('committed');
});

it('does not retry an invalid write', async () => {
  failNextTransaction(3, 'INVALID_ARGUMENT: Document is too large.');

  await expect(runRecordTransaction(async () => 'committed')).rejects.toThrow('too large');
});
