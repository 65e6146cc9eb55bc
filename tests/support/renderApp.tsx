import { timeoutManager } from '@tanstack/react-query';
import { act, configure, fireEvent, render, waitFor, within } from '@testing-library/react-native';
import { View } from 'react-native';
import { FakeDatePicker } from '../../dev/fakes/FakeDatePicker';
import { FakeMapView } from '../../dev/fakes/FakeMapView';
import { App } from '../../src/App';
import { registerCleanup } from './cleanup';

configure({ asyncUtilTimeout: 20_000 });

// An unmounted query starts a five-minute garbage collection timer, which would keep the worker alive.
const queryTimers = [];
timeoutManager.setTimeoutProvider({
  setTimeout(callback, delayMs) {
    queryTimers.push(setTimeout(callback, delayMs));
    return queryTimers.at(-1);
  },
  clearTimeout,
  setInterval,
  clearInterval,
});
afterAll(() => queryTimers.forEach(timer => clearTimeout(timer)));

const SAFE_AREA_METRICS = {
  frame: { x: 0, y: 0, width: 360, height: 800 },
  insets: { top: 24, right: 0, bottom: 16, left: 0 },
};

function createDriver(root) {
  const queries = within(root);
  return {
    ...queries,

    /** Presses the last matching control, which is the one in an open sheet, once it accepts presses. */
    async press(name, role = 'button') {
      const control = await waitFor(() => {
        // getAllByRole would format the whole element tree on every failed poll.
        const lastControl = queries.queryAllByRole(role, { name }).at(-1);
        if (!lastControl) {
          throw new Error(`No element has role ${role} and name ${name}`);
        }
        expect(lastControl).not.toBeBusy();
        return lastControl;
      });
      await act(async () => {
        fireEvent.press(control);
      });
    },

    async fill(label, text) {
      fireEvent.changeText((await queries.findAllByLabelText(label)).at(-1), text);
    },
  };
}

/** Renders the real App once per client, and returns a driver for each. */
export function renderApps(clients) {
  // Listeners update the app outside act(), as they do on a phone.
  global.IS_REACT_ACT_ENVIRONMENT = false;

  const { getByTestId, unmount } = render(
    <View>
      {clients.map(({ device, session }, index) => (
        <View key={index} testID={`app-${index}`}>
          <App
            initialMetrics={SAFE_AREA_METRICS}
            services={{
              session,
              platform: { ...device, DatePicker: FakeDatePicker, MapView: FakeMapView },
            }}
          />
        </View>
      ))}
    </View>,
  );
  registerCleanup(unmount);
  return clients.map((_client, index) => ({
    ...createDriver(getByTestId(`app-${index}`)),
    unmount,
  }));
}

export function renderApp(client) {
  return renderApps([client])[0];
}
