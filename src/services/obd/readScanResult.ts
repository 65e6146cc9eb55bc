import { decodeMonitorStatus, type MonitorStatus } from '../../../domain/obd/monitorStatus';
import { readObdPayloads } from '../../../domain/obd/readObdPayloads';
import type { AdapterReadout, CodeStatus, ScannedCode, ScanResult } from '../../../domain/obd/scan';
import { SENSORS, type SensorName, type SensorValues } from '../../../domain/obd/sensors';
import { ScanError } from './ScanError';
import { createScannedCode } from './scannedCodes';
import type { ScanStep } from './scannerState';
import { queryVehicle, type VehicleConnection } from './vehicleConnection';

const CODE_COMMANDS = [
  ['stored', '03'],
  ['pending', '07'],
  ['permanent', '0A'],
] as const;
const LIVE_SENSORS: SensorName[] = ['voltage', 'coolant', 'engineSpeed'];
const FREEZE_FRAME_SENSORS: SensorName[] = [
  'coolant',
  'engineSpeed',
  'vehicleSpeed',
  'load',
  'shortTrim',
  'longTrim',
];

async function readCodeList(connection: VehicleConnection, command: string): Promise<string[]> {
  let response = await queryVehicle(connection, command);
  if ('error' in response && response.error !== 'rejected') {
    // A dropped fragment or bus noise rarely repeats.
    response = await queryVehicle(connection, command);
  }
  if ('codes' in response) {
    return response.codes;
  }
  // Many vehicles do not support pending or permanent codes.
  if (command !== '03' && 'error' in response && response.error === 'rejected') {
    return [];
  }
  throw new ScanError('read_failed');
}

async function readCodes(connection: VehicleConnection): Promise<ScannedCode[]> {
  const statusesByCode = new Map<string, CodeStatus[]>();
  for (const [status, command] of CODE_COMMANDS) {
    for (const code of await readCodeList(connection, command)) {
      statusesByCode.set(code, [...(statusesByCode.get(code) ?? []), status]);
    }
  }
  return [...statusesByCode].map(([code, statuses]) => createScannedCode(code, statuses));
}

async function readMonitorStatus({ client }: VehicleConnection): Promise<MonitorStatus> {
  const result = readObdPayloads({ command: '0101', response: await client.sendCommand('0101') });
  if ('error' in result) {
    const isUnreachable = result.error === 'no_data' || result.error === 'unable_to_connect';
    throw new ScanError(isUnreachable ? 'connection_lost' : 'read_failed');
  }
  const status = decodeMonitorStatus(result.payloads);
  if (!status) {
    throw new ScanError('read_failed');
  }
  return status;
}

/** Omits the sensors that the vehicle does not report. */
async function readSensors(
  connection: VehicleConnection,
  names: SensorName[],
  buildCommand: (pid: string) => string,
): Promise<SensorValues> {
  const values: SensorValues = {};
  for (const name of names) {
    const response = await queryVehicle(connection, buildCommand(SENSORS[name].pid));
    if ('value' in response) {
      values[name] = response.value;
    }
  }
  return values;
}

async function readFreezeFrame(
  connection: VehicleConnection,
): Promise<AdapterReadout['freezeFrame']> {
  const response = await queryVehicle(connection, '020200');
  const code = 'codes' in response ? response.codes[0] : undefined;
  if (!code) {
    return null;
  }
  return { code, values: await readSensors(connection, FREEZE_FRAME_SENSORS, pid => `02${pid}00`) };
}

/** Throws ScanError unless the vehicle's own code count confirms the list of codes. */
export async function readScanResult(
  connection: VehicleConnection,
  onStep: (step: ScanStep) => void,
): Promise<ScanResult> {
  onStep('codes');
  const codes = await readCodes(connection);
  // A lost connection also gives NO DATA for a code list, so 0101 is read after the lists.
  const { codeCount, isLampOn, readiness } = await readMonitorStatus(connection);
  if (codeCount > 0 && !codes.some(code => code.statuses.includes('stored'))) {
    throw new ScanError('read_failed');
  }

  onStep('details');
  const freezeFrame = await readFreezeFrame(connection);
  const vinResponse = await queryVehicle(connection, '0902');
  const vin = 'vin' in vinResponse ? vinResponse.vin : null;
  const liveValues = await readSensors(connection, LIVE_SENSORS, pid => `01${pid}`);
  return { codes, readout: { isLampOn, readiness, freezeFrame, vin, liveValues } };
}
