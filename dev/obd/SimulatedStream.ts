import type { ByteStream } from '../../src/platform/bluetooth';
import { encodeAscii } from '../../src/services/obd/Elm327Client';
import { Emitter } from '../../src/utils/Emitter';
import { Observable } from '../../src/utils/Observable';

/** Returns the text to send back, or null to disconnect. */
export type CommandResponder = (command: string) => string | null;

const BLE_FRAGMENT_SIZE = 20;

/** A serial link that delivers each response asynchronously, in fragments. */
export class SimulatedStream implements ByteStream {
  readonly isOpen = new Observable(true);
  readonly receivedCommands: string[] = [];
  private readonly emitter = new Emitter<Uint8Array>();
  private input = '';

  subscribe = this.emitter.subscribe;

  constructor(
    private readonly getResponse: CommandResponder,
    private readonly fragmentSize = BLE_FRAGMENT_SIZE,
    private readonly latencyMs = 0,
  ) {}

  async writeBytes(bytes: Uint8Array) {
    const lines = (this.input + String.fromCharCode(...bytes)).split('\r');
    this.input = lines.pop() ?? '';
    for (const command of lines) {
      this.receivedCommands.push(command);
      setTimeout(() => this.sendResponse(command), this.latencyMs);
    }
  }

  close = () => this.isOpen.setValue(false);

  private sendResponse(command: string) {
    const response = this.getResponse(command);
    if (response === null) {
      this.close();
      return;
    }
    for (let offset = 0; offset < response.length; offset += this.fragmentSize) {
      this.emitter.emit(encodeAscii(response.slice(offset, offset + this.fragmentSize)));
    }
  }
}
