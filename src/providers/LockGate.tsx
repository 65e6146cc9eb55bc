import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { OverlayVisibilityContext } from '../components/overlays/OverlayVisibilityContext';
import { useObservable } from '../hooks/useObservable';
import { usePlatform, useSession } from '../hooks/useServices';
import { LockScreen } from '../screens/Auth/LockScreen';

/** Hides its children while the app is locked. They stay mounted, so unsaved input survives. */
export function LockGate({ children }: { children: ReactNode }) {
  const { isEnabled, isLocked } = useObservable(useSession().lock.state);
  const isForeground = useObservable(usePlatform().isForeground);
  // The lock engages on return to the foreground, so the content is hidden before the first frame.
  const isHidden = isLocked || (isEnabled && !isForeground);
  return (
    <>
      <View aria-hidden={isHidden} style={[styles.content, isHidden && styles.hiddenContent]}>
        <OverlayVisibilityContext value={!isLocked}>{children}</OverlayVisibilityContext>
      </View>
      {isLocked && <LockScreen />}
    </>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  hiddenContent: { opacity: 0, pointerEvents: 'none' },
});
