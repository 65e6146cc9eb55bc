import { createFakeDevice } from '../../../dev/fakes/createFakeDevice';
import { createMemoryStorageFactory } from '../../../dev/fakes/MemoryStorage';
import { BiometricLock } from './BiometricLock';

let device;
let requirePassword;

async function startLock() {
  const lock = new BiometricLock(device, requirePassword);
  await lock.openAccount('account', { hasEnteredPassword: false });
  return lock;
}

beforeEach(async () => {
  device = createFakeDevice(createMemoryStorageFactory());
  requirePassword = jest.fn();
  await (await startLock()).setEnabled(true, {});
});

it('counts failed prompts across restarts', async () => {
  device.biometrics.queuedResults.push('failed', 'failed', 'failed');

  await (await startLock()).requestUnlock({});
  await (await startLock()).requestUnlock({});
  await (await startLock()).requestUnlock({});

  expect(requirePassword).toHaveBeenCalledTimes(1);
});

it('resets the count after a verified prompt', async () => {
  device.biometrics.queuedResults.push('failed', 'verified');
  const lock = await startLock();

  await lock.requestUnlock({});
  await lock.requestUnlock({});

  expect((await startLock()).state.getValue().remainingAttemptCount).toBe(3);
});

it('requires the password after a lock-out', async () => {
  device.biometrics.queuedResults.push('lockedOut');

  await (await startLock()).requestUnlock({});

  expect(requirePassword).toHaveBeenCalled();
});

it('requires the password when the sensor is no longer available', async () => {
  device.biometrics.hasSensor = false;

  await (await startLock()).requestUnlock({});

  expect(requirePassword).toHaveBeenCalled();
});

it.each([
  [30_000, false],
  [60_000, true],
  [-5000, true],
])('after %d ms in the background has isLocked %s', async (absenceMs, isLocked) => {
  const lock = await startLock();
  await lock.requestUnlock({});

  device.isForeground.setValue(false);
  device.clock.offsetMs = absenceMs;
  device.isForeground.setValue(true);

  expect(lock.state.getValue().isLocked).toBe(isLocked);
});

it.each([true, false])('sets the privacy cover to isEnabled %s', async isEnabled => {
  await (await startLock()).setEnabled(isEnabled, {});

  expect(device.isPrivacyCoverEnabled.getValue()).toBe(isEnabled);
});
