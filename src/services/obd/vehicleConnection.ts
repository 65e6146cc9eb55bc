import { parseObdResponse, type ObdResponse } from '../../../domain/obd/parseObdResponse';
import { normalizeObdText } from '../../../domain/obd/readObdPayloads';
import type { ByteStream } from '../../platform/bluetooth';
import { Elm327Client } from './Elm327Client';
import { ScanError } from './ScanError';

const PROTOCOL_SEARCH_TIMEOUT_MS = 30_000;
const IDENTITY_PATTERN = /ELM327|STN\d|OBD/;
/** Clones answer some of these with "?", which is harmless: the parser accepts echo and spaces. */
const SETUP_COMMANDS = ['ATE0', 'ATL0', 'ATS0', 'ATH0', 'ATSP0'];
/** Older Japanese-market Toyotas use a K-line variant that the automatic search misses. */
const TOYOTA_SETUP_COMMANDS = ['ATIB96', 'ATIIA13', 'ATSH8113F1', 'ATSPA4', 'ATSW00'];

export interface VehicleConnection {
  client: Elm327Client;
  protocol: string | null;
}

async function isElm327(client: Elm327Client): Promise<boolean> {
  for (const command of ['ATZ', 'ATI']) {
    // Receipt printers use the same GATT services, and never send a prompt.
    const response = await client.sendCommand(command).catch(() => '');
    if (IDENTITY_PATTERN.test(normalizeObdText(response))) {
      return true;
    }
  }
  return false;
}

async function searchProtocol(client: Elm327Client, setupCommands: string[]): Promise<boolean> {
  for (const command of setupCommands) {
    await client.sendCommand(command);
  }
  const response = await client.sendCommand('0100', PROTOCOL_SEARCH_TIMEOUT_MS);
  return 'value' in parseObdResponse({ command: '0100', response });
}

/** Resets the adapter. Throws ScanError not_elm327. */
export async function identifyAdapter(stream: ByteStream | null): Promise<Elm327Client> {
  const client = stream && new Elm327Client(stream);
  if (!client || !(await isElm327(client))) {
    throw new ScanError('not_elm327');
  }
  return client;
}

export async function connectVehicle(client: Elm327Client): Promise<VehicleConnection> {
  const isConnected =
    (await searchProtocol(client, SETUP_COMMANDS)) ||
    (await searchProtocol(client, TOYOTA_SETUP_COMMANDS));
  if (!isConnected) {
    throw new ScanError('ignition_off');
  }
  const response = normalizeObdText(await client.sendCommand('ATDPN'));
  return { client, protocol: response.match(/A?[1-9]$/)?.[0] ?? null };
}

export async function queryVehicle(
  { client, protocol }: VehicleConnection,
  command: string,
): Promise<ObdResponse> {
  return parseObdResponse({ command, protocol, response: await client.sendCommand(command) });
}
