import { splitIntoBatches } from '../../domain/splitIntoBatches';
import type { CommandResponder } from './SimulatedStream';
import type { SimulatedVehicle } from './simulatedVehicles';

const IDENTITY = 'ELM327 v1.5';
const FIRST_CAN_PROTOCOL = 6;

/** The text protocol of an ELM327 clone that rejects ATS0, so its responses keep their spaces. */
export class SimulatedElm327 {
  private isEchoOn = true;
  private messages: SimulatedVehicle['messages'];

  constructor(private readonly vehicle: SimulatedVehicle) {
    this.messages = vehicle.messages;
  }

  getResponse: CommandResponder = command => {
    if (command === this.vehicle.disconnectCommand) {
      return null;
    }
    const echoLines = this.isEchoOn ? [command] : [];
    const lines = command.startsWith('AT')
      ? [this.runAtCommand(command)]
      : this.runObdCommand(command);
    return `${[...echoLines, ...lines].join('\r')}\r\r>`;
  };

  private runAtCommand(command: string): string {
    switch (command) {
      case 'ATZ':
        this.isEchoOn = true;
        return `\0\r${IDENTITY}`;
      case 'ATI':
        return IDENTITY;
      case 'ATE0':
        this.isEchoOn = false;
        return 'OK';
      case 'ATS0':
        return '?';
      case 'ATDPN':
        return `A${this.vehicle.protocol}`;
      default:
        return 'OK';
    }
  }

  private runObdCommand(command: string): string[] {
    const lines = (this.messages[command] ?? []).flatMap(message => this.formatMessage(message));
    if (command === '0100') {
      return ['SEARCHING...', ...(lines.length > 0 ? lines : ['UNABLE TO CONNECT'])];
    }
    if (command === '04' && lines.includes('44')) {
      // Clearing resets the readiness monitors and keeps permanent codes.
      this.messages = {
        ...this.messages,
        '0101': ['410100076565'],
        '03': [],
        '07': [],
        '020200': [],
      };
    }
    return lines.length > 0 ? lines : ['NO DATA'];
  }

  private formatMessage(message: string): string[] {
    const bytes = [...(message.match(/../g) ?? [])];
    if (this.vehicle.protocol < FIRST_CAN_PROTOCOL || bytes.length <= 7) {
      return [bytes.join(' ')];
    }
    const frames = [bytes.slice(0, 6), ...splitIntoBatches(bytes.slice(6), 7)];
    return [
      bytes.length.toString(16).padStart(3, '0'),
      ...frames.map((frame, index) => `${(index % 16).toString(16)}: ${frame.join(' ')}`),
    ].map(line => line.toUpperCase());
  }
}
