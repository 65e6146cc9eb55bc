import { FakeBluetooth } from '../fakes/FakeBluetooth';
import { HEALTHY_CAR } from './simulatedVehicles';
import { withSimulatedAdapters } from './withSimulatedAdapters';

const { signal } = new AbortController();

function createRadio(state) {
  const radio = Object.assign(new FakeBluetooth(), { state });
  radio.devices.clear();
  radio.addAdapter('Vgate', HEALTHY_CAR);
  return radio;
}

it('lists real and simulated adapters', async () => {
  const names = [];

  await withSimulatedAdapters(createRadio('ready')).discoverDevices(
    ({ name }) => names.push(name),
    signal,
  );

  expect(names).toEqual(expect.arrayContaining(['Vgate', 'OBD Healthy car']));
});

it('connects to a simulated adapter without a radio', async () => {
  const bluetooth = withSimulatedAdapters(createRadio('unsupported'));

  const stream = await bluetooth.connectDevice('OBD Healthy car', signal);

  expect(stream.isOpen.getValue()).toBe(true);
});
