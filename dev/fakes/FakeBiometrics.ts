import type { BiometricSensor } from '../../src/platform/biometrics';

type PromptResult = Awaited<ReturnType<BiometricSensor['showPrompt']>>;

export class FakeBiometrics implements BiometricSensor {
  hasSensor = true;
  defaultResult: PromptResult = 'verified';
  /** The results of the next prompts, before defaultResult applies. */
  readonly queuedResults: PromptResult[] = [];

  async isAvailable() {
    return this.hasSensor;
  }

  async showPrompt() {
    return this.queuedResults.shift() ?? this.defaultResult;
  }
}
