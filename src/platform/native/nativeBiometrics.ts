import ReactNativeBiometrics from 'react-native-biometrics';
import type { BiometricSensor } from '../biometrics';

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
    } catch {
      // The library resolves a cancellation, and rejects a lock-out.
      return 'lockedOut';
    }
  },
};
