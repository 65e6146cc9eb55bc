import { fireEvent, render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { Modal } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { createI18n } from '../../i18n/createI18n';
import { Sheet } from './Sheet';

function renderSheet({ hasUnsavedChanges }) {
  const onClose = jest.fn();
  render(
    <I18nextProvider i18n={createI18n('en')}>
      <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 0, left: 0 }}>
        <Sheet title="Add fill-up" hasUnsavedChanges={hasUnsavedChanges} onClose={onClose} />
      </SafeAreaInsetsContext>
    </I18nextProvider>,
  );
  return onClose;
}

function pressBackButton() {
  fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');
}

it('closes on the back button without unsaved changes', () => {
  const onClose = renderSheet({ hasUnsavedChanges: false });

  pressBackButton();

  expect(onClose).toHaveBeenCalledTimes(1);
});

it('asks before it discards unsaved changes', () => {
  renderSheet({ hasUnsavedChanges: true });

  pressBackButton();

  expect(screen.getByText('What you entered has not been saved.')).toBeOnTheScreen();
});

it('keeps unsaved changes on a second press of the back button', () => {
  const onClose = renderSheet({ hasUnsavedChanges: true });

  pressBackButton();
  pressBackButton();

  expect(onClose).not.toHaveBeenCalled();
});
