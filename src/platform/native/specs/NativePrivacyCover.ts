import { TurboModuleRegistry, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  setEnabled(isEnabled: boolean): void;
}

export default TurboModuleRegistry.getEnforcing<Spec>('PrivacyCover');
