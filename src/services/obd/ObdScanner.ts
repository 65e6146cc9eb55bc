import type { BluetoothPeripheral } from '../../platform/bluetooth';
import type { DeviceServices } from '../../platform/PlatformServices';
import { Observable } from '../../utils/Observable';
import { readScanResult } from './readScanResult';
import { loadRememberedAdapter, saveRememberedAdapter } from './rememberedAdapter';
import { ScanError } from './ScanError';
import type { ScannerState } from './scannerState';
import {
  connectVehicle,
  identifyAdapter,
  queryVehicle,
  type VehicleConnection,
} from './vehicleConnection';

/** Runs one operation at a time. Starting another aborts the previous one and its connection. */
export class ObdScanner {
  readonly state = new Observable<ScannerState>({ phase: 'idle' });
  private abortController = new AbortController();
  private connection: VehicleConnection | null = null;

  constructor(private readonly device: DeviceServices) {}

  /** Scans with the remembered adapter, or searches when there is none. */
  startScan(): Promise<void> {
    return this.startOperation(async signal => {
      const adapter = await loadRememberedAdapter(this.device);
      await (adapter ? this.connectAndRead(adapter, signal) : this.discoverAdapters(signal));
    });
  }

  searchAdapters(): Promise<void> {
    return this.startOperation(signal => this.discoverAdapters(signal));
  }

  selectAdapter(adapter: BluetoothPeripheral): Promise<void> {
    return this.startOperation(signal => this.connectAndRead(adapter, signal));
  }

  /** Clears, then scans again. It never reconnects, since the adapter may be in another vehicle. */
  clearCodes(): Promise<void> {
    return this.runOperation(async signal => {
      const { connection } = this;
      const state = this.state.getValue();
      if (!connection || state.phase !== 'completed') {
        throw new ScanError('connection_lost');
      }
      this.publishState({ phase: 'running', step: 'clearing' }, signal);
      if ('error' in (await queryVehicle(connection, '04'))) {
        throw new ScanError('clear_rejected');
      }
      await this.readVehicle(connection, state.adapter, signal);
    });
  }

  /** Stops any operation and disconnects. A completed result stays. */
  stopScan(): void {
    this.abortController.abort();
    const { phase } = this.state.getValue();
    if (phase === 'selecting' || phase === 'running') {
      this.state.setValue({ phase: 'idle' });
    }
  }

  private startOperation(operation: (signal: AbortSignal) => Promise<void>): Promise<void> {
    this.abortController.abort();
    this.abortController = new AbortController();
    return this.runOperation(async signal => {
      this.publishState({ phase: 'running', step: 'adapter' }, signal);
      if (!(await this.device.permissions.requestPermission('bluetooth'))) {
        throw new ScanError('bluetooth_denied');
      }
      await this.assertBluetoothReady();
      await operation(signal);
    });
  }

  private async runOperation(operation: (signal: AbortSignal) => Promise<void>): Promise<void> {
    const { signal } = this.abortController;
    try {
      await operation(signal);
    } catch (error) {
      if (signal.aborted) {
        return;
      }
      if (!(error instanceof ScanError)) {
        this.device.reportError(error);
      }
      this.abortController.abort();
      this.state.setValue({
        phase: 'failed',
        reason: error instanceof ScanError ? error.reason : 'read_failed',
      });
    }
  }

  /** Throws once signal is aborted, which ends the operation. */
  private publishState(state: ScannerState, signal: AbortSignal): void {
    if (signal.aborted) {
      throw new Error(`Operation aborted before phase ${state.phase}`);
    }
    this.state.setValue(state);
  }

  private async assertBluetoothReady(): Promise<void> {
    const bluetoothState = await this.device.bluetooth.getState();
    if (bluetoothState !== 'ready') {
      throw new ScanError(`bluetooth_${bluetoothState}`);
    }
  }

  private async discoverAdapters(signal: AbortSignal): Promise<void> {
    let devices: BluetoothPeripheral[] = [];
    const publishDevices = (isSearching: boolean) =>
      this.publishState({ phase: 'selecting', devices, isSearching }, signal);

    publishDevices(true);
    await this.device.bluetooth.discoverDevices(device => {
      if (!signal.aborted && !devices.some(({ id }) => id === device.id)) {
        devices = [...devices, device];
        publishDevices(true);
      }
    }, signal);
    await this.assertBluetoothReady();
    if (devices.length === 0) {
      throw new ScanError('no_adapter');
    }
    publishDevices(false);
  }

  private async connectAndRead(adapter: BluetoothPeripheral, signal: AbortSignal): Promise<void> {
    this.publishState({ phase: 'running', step: 'adapter' }, signal);
    const stream = await this.device.bluetooth.connectDevice(adapter.id, signal).catch(() => {
      throw new ScanError('connection_failed');
    });
    stream?.isOpen.subscribe(() => this.markDisconnected());
    const client = await identifyAdapter(stream);
    await saveRememberedAdapter(this.device, adapter);

    this.publishState({ phase: 'running', step: 'vehicle' }, signal);
    this.connection = await connectVehicle(client);
    await this.readVehicle(this.connection, adapter, signal);
  }

  private async readVehicle(
    connection: VehicleConnection,
    adapter: BluetoothPeripheral,
    signal: AbortSignal,
  ): Promise<void> {
    const result = await readScanResult(connection, step =>
      this.publishState({ phase: 'running', step }, signal),
    );
    this.publishState(
      { phase: 'completed', adapter, isConnected: this.connection !== null, result },
      signal,
    );
  }

  private markDisconnected(): void {
    this.connection = null;
    const state = this.state.getValue();
    if (state.phase === 'completed') {
      this.state.setValue({ ...state, isConnected: false });
    }
  }
}
