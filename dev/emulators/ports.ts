/** The demo- prefix stops the Firebase tools from contacting a real project. */
export const EMULATOR_PROJECT_ID = 'demo-dukanike';
export const LOOPBACK_HOST = '127.0.0.1';

const BASE_PORTS = {
  auth: 9099,
  firestore: 8080,
  firestoreWebsocket: 9550,
  functions: 5101,
  eventarc: 9299,
  tasks: 9699,
  hub: 4400,
  logging: 4700,
  metro: 8081,
  preview: 5473,
};

export type Ports = typeof BASE_PORTS;

export function getPortOffset(): number {
  return Number(process.env.PORT_OFFSET ?? 0);
}

export function getPorts(offset = getPortOffset()): Ports {
  return Object.fromEntries(
    Object.entries(BASE_PORTS).map(([name, port]) => [name, port + offset]),
  ) as Ports;
}
