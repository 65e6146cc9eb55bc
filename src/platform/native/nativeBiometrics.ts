import ReactNativeBiometrics from 'react-native-biometrics';
import type { BiometricSensor } from '../biometrics';
import { isLockOutError } from './isLockOutError';

const biometrics = new ReactNativeBiometrics();

export const nativeBiometrics: BiometricSensor = {
  isAvailable: async () => (await biometrics.isSensorAvailable()).available,
  async showPrompt({ title, cancelLabel }) {
    try {
      const { success } = await biometrics.simplePrompt({
        promptMessage: title,
        cancelButtonText: cancelLabel,
      });
      return success ? 'verified' : 'failed';
    } catch (error) {
      // The library also rejects when the system closes the prompt: a timeout, a call or the screen turning off.
      return isLockOutError(error) ? 'lockedOut' : 'failed';
    }
  },
};
