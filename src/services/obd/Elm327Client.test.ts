import { SimulatedStream } from '../../../dev/obd/SimulatedStream';
import { Elm327Client } from './Elm327Client';

it('never sends a bare carriage return', async () => {
  const stream = new SimulatedStream(() => '>');

  await expect(new Elm327Client(stream).sendCommand('')).rejects.toThrow('alphanumeric');
  expect(stream.receivedCommands).toEqual([]);
});

it('gives concurrent commands their own responses', async () => {
  const client = new Elm327Client(new SimulatedStream(command => `${command}>`));

  expect(await Promise.all([client.sendCommand('03'), client.sendCommand('07')])).toEqual([
    '03',
    '07',
  ]);
});

it('closes the stream after a timeout', async () => {
  const stream = new SimulatedStream(() => '43 01');

  await expect(new Elm327Client(stream).sendCommand('03', 10)).rejects.toMatchObject({
    reason: 'connection_lost',
  });
  expect(stream.isOpen.getValue()).toBe(false);
});
