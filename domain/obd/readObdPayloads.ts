import { assembleEcuMessages, parseHexBytes } from './assembleEcuMessages';

const POSITIVE_RESPONSE_OFFSET = 0x40;
const NEGATIVE_RESPONSE = 0x7f;
const RESPONSE_PENDING = 0x78;

const CONNECTION_ERROR_PATTERN = /UNABLETOCONNECT|BUSINIT:?\.*ERROR/;
const BUS_ERROR_PATTERN = /(CAN|BUS|FB|DATA|RX)ERROR|BUSBUSY|BUFFERFULL|LVRESET|STOPPED|ERR\d\d/;
const PROGRESS_PATTERN = /^(SEARCHING\.*)?(BUSINIT:?\.*)?(OK)?/;

export type ObdResponseError =
  'no_data' | 'unable_to_connect' | 'bus_error' | 'rejected' | 'malformed';

export interface ObdExchange {
  command: string;
  /** The response to ATDPN, when known. */
  protocol?: string | null;
  response: string;
}

export function normalizeObdText(text: string): string {
  return text.replaceAll('\0', '').replace(/[\s>]/g, '').toUpperCase();
}

function hasPrefix(bytes: number[], prefix: number[]): boolean {
  return prefix.every((byte, index) => bytes[index] === byte);
}

/** Returns the bytes after the service id and parameters, for each positive response to command. */
export function readObdPayloads({
  command,
  response,
}: ObdExchange): { payloads: number[][] } | { error: ObdResponseError } {
  const text = normalizeObdText(response);
  if (CONNECTION_ERROR_PATTERN.test(text)) {
    return { error: 'unable_to_connect' };
  }
  if (BUS_ERROR_PATTERN.test(text)) {
    return { error: 'bus_error' };
  }

  const request = normalizeObdText(command);
  const lines = response
    .split(/[\r\n>]/)
    .map(line => normalizeObdText(line).replace(PROGRESS_PATTERN, ''));
  const messages = assembleEcuMessages(
    lines.filter(line => !['', '?', 'NODATA', request].includes(line)),
  );
  const [serviceId = 0, ...parameters] = parseHexBytes(request) ?? [];
  const header = [serviceId + POSITIVE_RESPONSE_OFFSET, ...parameters];
  const isTruncated = (message: number[]) =>
    message[0] === NEGATIVE_RESPONSE
      ? message.length < 3
      : message.length < header.length && hasPrefix(header, message);
  if (!messages || messages.some(isTruncated)) {
    return { error: 'malformed' };
  }

  const payloads = messages
    .filter(message => hasPrefix(message, header))
    .map(message => message.slice(header.length));
  if (payloads.length > 0) {
    return { payloads };
  }
  const isRejected =
    lines.includes('?') ||
    messages.some(
      message =>
        hasPrefix(message, [NEGATIVE_RESPONSE, serviceId]) && message[2] !== RESPONSE_PENDING,
    );
  return { error: isRejected ? 'rejected' : 'no_data' };
}
