export interface BiometricSensor {
  /** False without a sensor, without an enrolled finger or face, and during an iOS lock-out. */
  isAvailable(): Promise<boolean>;
  /** The system retries a wrong finger itself, so "failed" means that the prompt was closed. */
  showPrompt(labels: {
    title: string;
    cancelLabel: string;
  }): Promise<'verified' | 'failed' | 'lockedOut'>;
}
