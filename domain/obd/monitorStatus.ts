import { z } from 'zod';

// Each list is in bit order, from bit 0. null is a reserved bit.
const CONTINUOUS_MONITORS = ['misfire', 'fuelSystem', 'components'] as const;
const PETROL_MONITORS = [
  'catalyst',
  'heatedCatalyst',
  'evaporative',
  'secondaryAir',
  null,
  'oxygenSensor',
  'oxygenHeater',
  'egr',
] as const;
const DIESEL_MONITORS = [
  'catalyst',
  'nox',
  null,
  'boost',
  null,
  'exhaustSensor',
  'particulateFilter',
  'egr',
] as const;

const STATUS_BYTE_COUNT = 4;
const LAMP_BIT_INDEX = 7;
const DIESEL_BIT_INDEX = 3;

export const MONITOR_NAMES = [
  ...new Set([...CONTINUOUS_MONITORS, ...PETROL_MONITORS, ...DIESEL_MONITORS]),
].filter(name => name !== null);

/** Whether each supported readiness monitor has completed. */
export const readinessSchema = z.partialRecord(z.enum(MONITOR_NAMES), z.boolean());
type Readiness = z.infer<typeof readinessSchema>;

export interface MonitorStatus {
  isLampOn: boolean;
  codeCount: number;
  readiness: Readiness;
}

function isBitSet(byte: number, bitIndex: number): boolean {
  return Math.floor(byte / 2 ** bitIndex) % 2 === 1;
}

/** Combines every ECU's payload for 0101. Returns null when one is truncated. */
export function decodeMonitorStatus(payloads: number[][]): MonitorStatus | null {
  if (payloads.some(payload => payload.length < STATUS_BYTE_COUNT)) {
    return null;
  }
  const status: MonitorStatus = { isLampOn: false, codeCount: 0, readiness: {} };

  function addMonitors(
    names: readonly (keyof Readiness | null)[],
    supportedBits: number,
    incompleteBits: number,
  ) {
    names.forEach((name, bitIndex) => {
      if (name && isBitSet(supportedBits, bitIndex)) {
        status.readiness[name] =
          status.readiness[name] !== false && !isBitSet(incompleteBits, bitIndex);
      }
    });
  }

  for (const [byteA = 0, byteB = 0, byteC = 0, byteD = 0] of payloads) {
    status.isLampOn ||= isBitSet(byteA, LAMP_BIT_INDEX);
    status.codeCount += byteA % 2 ** LAMP_BIT_INDEX;
    addMonitors(CONTINUOUS_MONITORS, byteB, Math.floor(byteB / 0x10));
    addMonitors(
      isBitSet(byteB, DIESEL_BIT_INDEX) ? DIESEL_MONITORS : PETROL_MONITORS,
      byteC,
      byteD,
    );
  }
  return status;
}
