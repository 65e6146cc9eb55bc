import type {
  BluetoothCentral,
  BluetoothPeripheral,
  BluetoothState,
} from '../../src/platform/bluetooth';
import { SimulatedElm327 } from '../obd/SimulatedElm327';
import { SimulatedStream, type CommandResponder } from '../obd/SimulatedStream';
import { SIMULATED_VEHICLES, type SimulatedVehicle } from '../obd/simulatedVehicles';

export class FakeBluetooth implements BluetoothCentral {
  state: BluetoothState = 'ready';
  fragmentSize = 20;
  latencyMs = 60;
  /** The discoverable devices. A device's name is also its id. */
  readonly devices = new Map<string, CommandResponder>();
  readonly streams: SimulatedStream[] = [];

  constructor() {
    Object.entries(SIMULATED_VEHICLES).forEach(([name, vehicle]) => this.addAdapter(name, vehicle));
    this.devices.set('Receipt printer', () => '');
  }

  addAdapter(name: string, vehicle: SimulatedVehicle) {
    this.devices.set(name, new SimulatedElm327(vehicle).getResponse);
  }

  async getState() {
    return this.state;
  }

  async discoverDevices(onDevice: (device: BluetoothPeripheral) => void) {
    [...this.devices.keys()].forEach(name => onDevice({ id: name, name }));
  }

  async connectDevice(deviceId: string, signal: AbortSignal) {
    const getResponse = this.devices.get(deviceId);
    if (!getResponse) {
      throw new Error(`No simulated device has deviceId ${deviceId}`);
    }
    const stream = new SimulatedStream(getResponse, this.fragmentSize, this.latencyMs);
    signal.addEventListener('abort', stream.close);
    this.streams.push(stream);
    return stream;
  }
}
