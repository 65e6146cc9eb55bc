import { createContext, useCallback, useContext, useEffect, useState, type ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';
import type { IconName } from '../content/Icon';
import { CurrentToastContext, Toast, type ToastContent } from './Toast';

const TOAST_DURATION_MS = 2500;

const ToastContext = createContext<(message: string, icon?: IconName) => void>(() => undefined);

/** Returns the function that shows a short message. The default icon marks a success. */
export function useToast() {
  return useContext(ToastContext);
}

export function ToastProvider({ children }: { children: ReactNode }) {
  const [toast, setToast] = useState<ToastContent | null>(null);

  const showToast = useCallback((message: string, icon: IconName = 'checkmark-circle') => {
    setToast({ message, icon });
    AccessibilityInfo.announceForAccessibility(message);
  }, []);

  useEffect(() => {
    const timer = toast ? setTimeout(() => setToast(null), TOAST_DURATION_MS) : undefined;
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={showToast}>
      <CurrentToastContext value={toast}>
        {children}
        <Toast />
      </CurrentToastContext>
    </ToastContext>
  );
}
