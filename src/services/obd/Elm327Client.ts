import type { ByteStream } from '../../platform/bluetooth';
import { Mutex } from '../../utils/Mutex';
import { withTimeout } from '../../utils/withTimeout';
import { ScanError } from './ScanError';

const COMMAND_TIMEOUT_MS = 10_000;
const PROMPT = '>';

export function encodeAscii(text: string): Uint8Array {
  return Uint8Array.from(text, character => character.charCodeAt(0));
}

/** Exchanges commands with an ELM327 over any byte stream, one at a time. */
export class Elm327Client {
  private readonly mutex = new Mutex();

  constructor(private readonly stream: ByteStream) {}

  /** Resolves to the text up to the prompt. Throws ScanError connection_lost. */
  async sendCommand(command: string, timeoutMs = COMMAND_TIMEOUT_MS): Promise<string> {
    // A bare CR repeats the adapter's last command, which may be 04 (clear codes).
    if (!/^[0-9A-Z]+$/.test(command)) {
      throw new Error(`command must be uppercase alphanumeric, got ${JSON.stringify(command)}`);
    }
    return this.mutex.runExclusive(async () => {
      try {
        return await withTimeout(this.exchangeCommand(command), timeoutMs);
      } catch {
        // A late response would be attributed to the next command, so the stream is unusable.
        this.stream.close();
        throw new ScanError('connection_lost');
      }
    });
  }

  private exchangeCommand(command: string): Promise<string> {
    const unsubscribeFunctions: (() => void)[] = [];
    return new Promise<string>((resolve, reject) => {
      const rejectAsClosed = () =>
        reject(new Error(`Stream closed before the response to ${command}`));
      if (!this.stream.isOpen.getValue()) {
        rejectAsClosed();
        return;
      }
      let response = '';
      unsubscribeFunctions.push(
        this.stream.isOpen.subscribe(rejectAsClosed),
        this.stream.subscribe(bytes => {
          response += String.fromCharCode(...bytes);
          if (response.includes(PROMPT)) {
            resolve(response.slice(0, response.indexOf(PROMPT)));
          }
        }),
      );
      this.stream.writeBytes(encodeAscii(`${command}\r`)).catch(reject);
    }).finally(() => unsubscribeFunctions.forEach(unsubscribe => unsubscribe()));
  }
}
