import { getPortOffset } from '../../emulators/ports';

/** Moves this process and its children to other ports, so that they can run beside `npm run dev`. */
export function shiftPorts(shift: number): void {
  process.env.PORT_OFFSET = String(getPortOffset() + shift);
}
