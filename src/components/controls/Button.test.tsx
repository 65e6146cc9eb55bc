import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Button } from './Button';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function pressTwice(onPress, intervalMs) {
  render(<Button label="Save" onPress={onPress} />);
  fireEvent.press(screen.getByRole('button'));
  await act(() => jest.advanceTimersByTimeAsync(intervalMs));
  fireEvent.press(screen.getByRole('button'));
}

it('ignores the second tap of a double tap', async () => {
  const onPress = jest.fn();

  await pressTwice(onPress, 150);

  expect(onPress).toHaveBeenCalledTimes(1);
});

it('ignores a tap while the action is pending', async () => {
  const onPress = jest.fn(() => new Promise(() => undefined));

  await pressTwice(onPress, 5000);

  expect(onPress).toHaveBeenCalledTimes(1);
});

it('accepts a later tap', async () => {
  const onPress = jest.fn();

  await pressTwice(onPress, 1000);

  expect(onPress).toHaveBeenCalledTimes(2);
});
