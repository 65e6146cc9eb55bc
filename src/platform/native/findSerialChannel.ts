interface GattCharacteristic {
  uuid: string;
  serviceUUID: string;
  isNotifiable: boolean;
  isIndicatable: boolean;
  isWritableWithResponse: boolean;
  isWritableWithoutResponse: boolean;
}

export interface SerialChannel<Characteristic> {
  notifier: Characteristic;
  writer: Characteristic;
}

const KNOWN_PROFILES = [
  { serviceId: 'fff0', notifierId: 'fff1', writerId: 'fff2' },
  { serviceId: 'ffe0', notifierId: 'ffe1', writerId: 'ffe1' },
  { serviceId: '18f0', notifierId: '2af0', writerId: '2af1' },
];

/** Generic Access and Generic Attribute can have a notify and write pair, but carry no data. */
const GENERIC_SERVICE_IDS = ['1800', '1801'];

const hasShortId = (uuid: string, shortId: string) =>
  uuid.toLowerCase().startsWith(`0000${shortId}`);
const canNotify = (item: GattCharacteristic) => item.isNotifiable || item.isIndicatable;
const canWrite = (item: GattCharacteristic) =>
  item.isWritableWithResponse || item.isWritableWithoutResponse;

/** Prefers a known adapter profile, then any notify and write pair within one service. */
export function findSerialChannel<Characteristic extends GattCharacteristic>(
  characteristics: Characteristic[],
): SerialChannel<Characteristic> | null {
  const channels = characteristics
    .filter(
      item => canNotify(item) && !GENERIC_SERVICE_IDS.some(id => hasShortId(item.serviceUUID, id)),
    )
    .flatMap(notifier =>
      characteristics
        .filter(item => canWrite(item) && item.serviceUUID === notifier.serviceUUID)
        .map(writer => ({ notifier, writer })),
    );
  const knownChannel = channels.find(({ notifier, writer }) =>
    KNOWN_PROFILES.some(
      ({ serviceId, notifierId, writerId }) =>
        hasShortId(notifier.serviceUUID, serviceId) &&
        hasShortId(notifier.uuid, notifierId) &&
        hasShortId(writer.uuid, writerId),
    ),
  );
  return knownChannel ?? channels[0] ?? null;
}
