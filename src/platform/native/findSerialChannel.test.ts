import { findSerialChannel } from './findSerialChannel';

const createUuid = shortId => `0000${shortId}-0000-1000-8000-00805f9b34fb`;

function createCharacteristic(serviceId, shortId, properties) {
  return { serviceUUID: createUuid(serviceId), uuid: createUuid(shortId), ...properties };
}

const DUPLEX = createCharacteristic('abc0', 'abc1', {
  isNotifiable: true,
  isWritableWithResponse: true,
});
const NOTIFIER = createCharacteristic('fff0', 'fff1', { isNotifiable: true });
const WRITER = createCharacteristic('fff0', 'fff2', { isWritableWithoutResponse: true });

it('prefers a known adapter profile', () => {
  expect(findSerialChannel([DUPLEX, NOTIFIER, WRITER])).toEqual({
    notifier: NOTIFIER,
    writer: WRITER,
  });
});

it('falls back to a notify and write pair within one service', () => {
  expect(findSerialChannel([NOTIFIER, DUPLEX])).toEqual({ notifier: DUPLEX, writer: DUPLEX });
});

it('returns null without a writable characteristic', () => {
  expect(findSerialChannel([NOTIFIER])).toBeNull();
});
