import { once } from 'node:events';
import { createServer, request as sendRequest } from 'node:http';
import { LOOPBACK_HOST } from '../../dev/emulators/ports';
import { registerCleanup } from './cleanup';

/**
 * Starts a loopback HTTP proxy in front of an emulator. While lostResponseCount is above 0, a request
 * reaches the emulator and its response is lost.
 */
export async function startFaultProxy(targetPort) {
  const proxy = { port: 0, lostResponseCount: 0 };
  const server = createServer((request, response) => {
    const options = {
      host: LOOPBACK_HOST,
      port: targetPort,
      path: request.url,
      method: request.method,
      headers: request.headers,
    };
    request.pipe(
      sendRequest(options, targetResponse => {
        if (proxy.lostResponseCount > 0) {
          proxy.lostResponseCount -= 1;
          targetResponse.resume();
          response.destroy();
          return;
        }
        targetResponse.pipe(response.writeHead(targetResponse.statusCode, targetResponse.headers));
      }).on('error', () => response.destroy()),
    );
  });

  await once(server.listen(0, LOOPBACK_HOST), 'listening');
  registerCleanup(() => server.close().closeAllConnections());
  proxy.port = server.address().port;
  return proxy;
}
