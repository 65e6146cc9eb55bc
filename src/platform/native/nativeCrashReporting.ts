import { buildCrashReport } from '../../utils/buildCrashReport';
import NativeCrashReporter from './specs/NativeCrashReporter';

export function reportNativeError(error: unknown): void {
  if (__DEV__) {
    console.error(error);
  }
  const { errorName, stackFrames } = buildCrashReport(error);
  try {
    NativeCrashReporter?.recordError(errorName, stackFrames);
  } catch {
    // A report that cannot be sent is dropped.
  }
}

/** Reports uncaught errors before React Native's own handler runs. */
export function installGlobalErrorHandler(): void {
  const defaultHandler = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) => {
    reportNativeError(error);
    // A fatal error becomes a native crash, whose text Crashlytics records too.
    defaultHandler(__DEV__ ? error : new Error(buildCrashReport(error).errorName), isFatal);
  });
}
