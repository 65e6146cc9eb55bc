import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { getPorts, LOOPBACK_HOST } from '../../dev/emulators/ports';
import { registerCleanup } from './cleanup';

/**
 * Starts a loopback TCP proxy in front of each emulator, and returns their ports. While isStalled,
 * connections open and stay open, and no request is answered.
 */
export async function startStallingNetwork() {
  const sockets = [];
  const network = { ports: getPorts(), isStalled: false, stalledText: '' };

  function handleConnection(socket, targetPort) {
    const target = connect(targetPort, LOOPBACK_HOST);
    sockets.push(socket, target);
    target.on('error', () => socket.destroy()).pipe(socket);
    socket.on('error', () => target.destroy());
    socket.on('data', data => {
      if (network.isStalled) {
        network.stalledText += data;
      } else {
        target.write(data);
      }
    });
  }

  for (const name of ['auth', 'firestore', 'functions']) {
    const server = createServer(socket => handleConnection(socket, getPorts()[name]));
    await once(server.listen(0, LOOPBACK_HOST), 'listening');
    registerCleanup(() => server.close());
    network.ports[name] = server.address().port;
  }
  registerCleanup(() => sockets.forEach(socket => socket.destroy()));
  return network;
}
