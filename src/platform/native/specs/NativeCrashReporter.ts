import { TurboModuleRegistry, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  recordError(errorName: string, stackFrames: string[]): void;
}

export default TurboModuleRegistry.get<Spec>('CrashReporter');
