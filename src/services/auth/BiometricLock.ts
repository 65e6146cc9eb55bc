import { z } from 'zod';
import { MS_PER_MINUTE } from '../../../domain/time/kigaliTime';
import type { BiometricSensor } from '../../platform/biometrics';
import type { DeviceServices } from '../../platform/PlatformServices';
import type { KeyValueStorage } from '../../platform/storage';
import { Observable } from '../../utils/Observable';
import { parseJson } from '../../utils/parseJson';
import { GUEST_ACCOUNT_ID } from '../account/Account';

const MAX_FAILURE_COUNT = 3;
/** The biometric prompt and the pickers background the app, so a short absence must not lock it. */
const GRACE_PERIOD_MS = MS_PER_MINUTE;

/** Stored per account, and only while the lock is enabled. */
const settingsSchema = z.object({ failureCount: z.number() });

interface LockState {
  isEnabled: boolean;
  isLocked: boolean;
  remainingAttemptCount: number;
}

const DISABLED_STATE: LockState = {
  isEnabled: false,
  isLocked: false,
  remainingAttemptCount: MAX_FAILURE_COUNT,
};

type PromptLabels = Parameters<BiometricSensor['showPrompt']>[0];

/** Locks the open account at start-up and after a minute in the background. */
export class BiometricLock {
  readonly state = new Observable(DISABLED_STATE);
  private readonly storage: KeyValueStorage;
  private accountId = GUEST_ACCOUNT_ID;
  private backgroundedAt = 0;
  private isPrompting = false;

  constructor(
    private readonly device: DeviceServices,
    private readonly requirePassword: () => Promise<void>,
  ) {
    this.storage = device.openStorage('lock');
    device.isForeground.subscribe(isForeground => this.handleAppState(isForeground));
    this.state.subscribe(({ isEnabled }) => device.setPrivacyCoverEnabled(isEnabled));
  }

  async openAccount(
    accountId: string,
    { hasEnteredPassword }: { hasEnteredPassword: boolean },
  ): Promise<void> {
    this.accountId = accountId;
    const text = await this.storage.getItem(accountId);
    if (text === null) {
      this.state.setValue(DISABLED_STATE);
    } else if (hasEnteredPassword) {
      await this.recordSuccess();
    } else {
      const failureCount = parseJson(text, settingsSchema)?.failureCount ?? MAX_FAILURE_COUNT;
      this.state.setValue({
        isEnabled: true,
        isLocked: true,
        remainingAttemptCount: MAX_FAILURE_COUNT - failureCount,
      });
    }
  }

  closeAccount(): void {
    this.state.setValue(DISABLED_STATE);
  }

  /** Enabling first checks that the user can pass the prompt. Returns whether the lock is enabled. */
  async setEnabled(isEnabled: boolean, labels: PromptLabels): Promise<boolean> {
    if (!isEnabled) {
      await this.storage.removeItem(this.accountId);
      this.state.setValue(DISABLED_STATE);
    } else if ((await this.device.biometrics.showPrompt(labels)) === 'verified') {
      await this.recordSuccess();
    }
    return this.state.getValue().isEnabled;
  }

  async requestUnlock(labels: PromptLabels): Promise<void> {
    if (this.isPrompting) {
      return;
    }
    this.isPrompting = true;
    try {
      await this.attemptUnlock(labels);
    } finally {
      this.isPrompting = false;
    }
  }

  private async attemptUnlock(labels: PromptLabels): Promise<void> {
    const { biometrics } = this.device;
    const remainingAttemptCount = this.state.getValue().remainingAttemptCount - 1;
    if (remainingAttemptCount < 0 || !(await biometrics.isAvailable())) {
      return this.requirePassword();
    }

    // Counted before the prompt, so that killing the app does not grant another attempt.
    await this.saveFailureCount(MAX_FAILURE_COUNT - remainingAttemptCount);
    const result = await biometrics.showPrompt(labels);
    if (result === 'verified') {
      return this.recordSuccess();
    }
    if (result === 'lockedOut' || remainingAttemptCount === 0) {
      return this.requirePassword();
    }
    this.state.setValue({ ...this.state.getValue(), remainingAttemptCount });
  }

  private handleAppState(isForeground: boolean): void {
    const currentTime = this.device.getCurrentTime();
    if (!isForeground) {
      this.backgroundedAt = currentTime;
      return;
    }
    // A negative absence means that the clock was set back.
    const absenceMs = currentTime - this.backgroundedAt;
    const state = this.state.getValue();
    if (state.isEnabled && (absenceMs >= GRACE_PERIOD_MS || absenceMs < 0)) {
      this.state.setValue({ ...state, isLocked: true });
    }
  }

  private async recordSuccess(): Promise<void> {
    await this.saveFailureCount(0);
    this.state.setValue({ ...DISABLED_STATE, isEnabled: true });
  }

  private saveFailureCount(failureCount: number): Promise<void> {
    return this.storage.setItem(this.accountId, JSON.stringify({ failureCount }));
  }
}
