import { decodeMonitorStatus } from './monitorStatus';
import {
  normalizeObdText,
  readObdPayloads,
  type ObdExchange,
  type ObdResponseError,
} from './readObdPayloads';
import { SENSORS } from './sensors';
import { decodeTroubleCode } from './troubleCode';

export type ObdResponse =
  { codes: string[] } | { vin: string } | { value: number } | { error: ObdResponseError };

const CODE_LIST_COMMANDS = ['03', '07', '0A'];
const LEGACY_VIN_SEQUENCE = [1, 2, 3, 4, 5];
const VIN_LENGTH = 17;
const MALFORMED: ObdResponse = { error: 'malformed' };

function readUnsignedInteger(bytes: number[]): number {
  return bytes.reduce((value, byte) => value * 256 + byte, 0);
}

function hasCountByte(payload: number[], protocol: string): boolean {
  if (/^A?[1-5]$/.test(protocol)) {
    return false;
  }
  return /^A?[6-9]$/.test(protocol) || payload.length % 2 === 1;
}

/** Returns null when payload is truncated. */
function getCodeBytes(payload: number[], protocol: string): number[] | null {
  if (!hasCountByte(payload, protocol)) {
    return payload.length > 0 && payload.length % 2 === 0 ? payload : null;
  }
  const byteCount = (payload[0] ?? 0) * 2;
  return payload.length > byteCount ? payload.slice(1, 1 + byteCount) : null;
}

function decodeCodes(byteLists: (number[] | null)[]): ObdResponse {
  const words = new Set<number>();
  for (const bytes of byteLists) {
    if (!bytes) {
      return MALFORMED;
    }
    for (let offset = 0; offset < bytes.length; offset += 2) {
      words.add(readUnsignedInteger(bytes.slice(offset, offset + 2)));
    }
  }
  // 0000 is padding.
  return { codes: [...words].filter(word => word !== 0).map(decodeTroubleCode) };
}

/** CAN sends one message; a legacy protocol sends five numbered lines. */
function decodeVin(payloads: number[][]): ObdResponse {
  const bytes =
    payloads.find(payload => payload.length >= VIN_LENGTH) ??
    LEGACY_VIN_SEQUENCE.flatMap(
      sequence => payloads.find(payload => payload[0] === sequence)?.slice(1) ?? [],
    );
  // 00 is padding, and 01 is the CAN item count.
  const vin = bytes
    .filter(byte => byte > 1)
    .map(byte => String.fromCharCode(byte))
    .join('');
  return vin.length === VIN_LENGTH && /^[A-Z0-9]+$/.test(vin) ? { vin } : MALFORMED;
}

/** A PID without a formula, such as the bitmap 00, gives its first four bytes as an integer. */
function decodePidValue(pid: string, payloads: number[][]): ObdResponse {
  const sensor = Object.values(SENSORS).find(candidate => candidate.pid === pid);
  if (payloads.some(payload => payload.length < (sensor?.byteCount ?? 1))) {
    return MALFORMED;
  }
  const [firstPayload = []] = payloads;
  const rawValue = readUnsignedInteger(firstPayload.slice(0, sensor?.byteCount ?? 4));
  return { value: sensor ? sensor.decodeValue(rawValue) : rawValue };
}

/** Decodes an ELM327's complete response, with headers off, to one OBD command. Never throws. */
export function parseObdResponse(exchange: ObdExchange): ObdResponse {
  const command = normalizeObdText(exchange.command);
  const isCodeList = CODE_LIST_COMMANDS.includes(command);
  const result = readObdPayloads(exchange);
  if ('error' in result) {
    const isEmptyList =
      isCodeList &&
      result.error === 'no_data' &&
      normalizeObdText(exchange.response).includes('NODATA');
    return isEmptyList ? { codes: [] } : result;
  }

  const { payloads } = result;
  if (isCodeList) {
    const protocol = normalizeObdText(exchange.protocol ?? '');
    return decodeCodes(payloads.map(payload => getCodeBytes(payload, protocol)));
  }
  switch (command) {
    case '04':
      return { codes: [] };
    case '020200':
      return decodeCodes(
        payloads.map(payload => (payload.length < 2 ? null : payload.slice(0, 2))),
      );
    case '0902':
      return decodeVin(payloads);
    case '0101': {
      const status = decodeMonitorStatus(payloads);
      return status ? { value: status.codeCount } : MALFORMED;
    }
    default:
      return decodePidValue(command.slice(2, 4), payloads);
  }
}
