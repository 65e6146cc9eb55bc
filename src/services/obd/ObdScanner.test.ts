import { scanSimulatedVehicle } from '../../../dev/obd/scanSimulatedVehicle';
import { SimulatedElm327 } from '../../../dev/obd/SimulatedElm327';
import {
  FAULTY_CAN_CAR,
  HEALTHY_CAR,
  LEGACY_CAR,
  SIMULATED_VEHICLES,
} from '../../../dev/obd/simulatedVehicles';
import { ObdScanner } from './ObdScanner';

const overrideMessages = (vehicle, messages) => ({
  ...vehicle,
  messages: { ...vehicle.messages, ...messages },
});

it.each([Infinity, 20, 1])('reads a CAN vehicle in fragments of %d bytes', async fragmentSize => {
  const { state } = await scanSimulatedVehicle(FAULTY_CAN_CAR, fragmentSize);

  expect(state.result).toMatchObject({
    codes: [
      { code: 'P0133', statuses: ['stored', 'permanent'] },
      { code: 'P0301', statuses: ['stored'] },
      { code: 'P1135', description: '' },
      { code: 'P0456', statuses: ['pending'] },
    ],
    readout: {
      isLampOn: true,
      vin: 'JTMBD33V905012345',
      readiness: { catalyst: true, evaporative: false },
      liveValues: { voltage: 12.6, coolant: 89, engineSpeed: 780 },
      freezeFrame: { code: 'P0133', values: { vehicleSpeed: 54 } },
    },
  });
});

it.each([
  ['the adapter drops out', SIMULATED_VEHICLES['OBD Drops out'], 'connection_lost'],
  ['the ignition is off', SIMULATED_VEHICLES['OBD Ignition off'], 'ignition_off'],
  [
    'the vehicle stops answering',
    overrideMessages(HEALTHY_CAR, { '03': [], '0101': [] }),
    'connection_lost',
  ],
  ['counted codes are not listed', overrideMessages(LEGACY_CAR, { '03': [] }), 'read_failed'],
  [
    'pending codes are malformed',
    overrideMessages(HEALTHY_CAR, { '07': ['470201'] }),
    'read_failed',
  ],
])('fails when %s', async (_name, vehicle, reason) => {
  const { state } = await scanSimulatedVehicle(vehicle);

  expect(state).toEqual({ phase: 'failed', reason });
});

describe('after a first scan', () => {
  let device;
  let scanner;

  beforeEach(async () => {
    ({ device, scanner } = await scanSimulatedVehicle(FAULTY_CAN_CAR));
  });

  it('uses the remembered adapter', async () => {
    const nextScanner = new ObdScanner(device);

    await nextScanner.startScan();

    expect(nextScanner.state.getValue()).toMatchObject({
      phase: 'completed',
      adapter: { id: 'Adapter' },
    });
  });

  it('scans again after clearing', async () => {
    await scanner.clearCodes();

    expect(scanner.state.getValue().result.codes).toMatchObject([
      { code: 'P0133', statuses: ['permanent'] },
    ]);
  });

  it('does not reconnect to clear codes', async () => {
    device.bluetooth.streams[0].close();

    await scanner.clearCodes();

    expect(device.bluetooth.streams.flatMap(stream => stream.receivedCommands)).not.toContain('04');
  });

  it('disconnects when a scan is cancelled', async () => {
    scanner.state.subscribe(state => state.step === 'codes' && scanner.stopScan());

    await scanner.startScan();

    expect(scanner.state.getValue()).toEqual({ phase: 'idle' });
    expect(device.bluetooth.streams.map(stream => stream.isOpen.getValue())).toEqual([
      false,
      false,
    ]);
  });

  it('reports that Bluetooth is off', async () => {
    device.bluetooth.state = 'off';

    await scanner.startScan();

    expect(scanner.state.getValue().reason).toBe('bluetooth_off');
  });

  it('reports an empty search', async () => {
    device.bluetooth.devices.clear();

    await scanner.searchAdapters();

    expect(scanner.state.getValue().reason).toBe('no_adapter');
  });

  it('rejects a device that is not an ELM327', async () => {
    device.bluetooth.devices.set('Printer', () => 'READY>');

    await scanner.selectAdapter({ id: 'Printer', name: 'Printer' });

    expect(scanner.state.getValue().reason).toBe('not_elm327');
  });

  it('connects to a Toyota that the protocol search misses', async () => {
    const adapter = new SimulatedElm327(LEGACY_CAR);
    let hasToyotaHeader = false;
    device.bluetooth.devices.set('Adapter', command => {
      hasToyotaHeader ||= command === 'ATSH8113F1';
      return command === '0100' && !hasToyotaHeader
        ? 'UNABLE TO CONNECT>'
        : adapter.getResponse(command);
    });

    await scanner.startScan();

    expect(scanner.state.getValue().result.codes).toMatchObject([{ code: 'P0133' }]);
  });
});
