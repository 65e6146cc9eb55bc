import { once } from 'node:events';
import { createServer } from 'node:net';
import { LOOPBACK_HOST } from '../../emulators/ports';

export async function assertPortsFree(portsByName: Record<string, number>): Promise<void> {
  for (const [name, port] of Object.entries(portsByName)) {
    const server = createServer().listen(port, LOOPBACK_HOST);
    try {
      await once(server, 'listening');
    } catch {
      throw new Error(
        `Port ${port} (${name}) is in use. Stop that process, or set PORT_OFFSET to a multiple of 10.`,
      );
    }
    await once(server.close(), 'close');
  }
}
