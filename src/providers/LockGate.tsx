import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { OverlayVisibilityContext } from '../components/overlays/OverlayVisibilityContext';
import { useObservable } from '../hooks/useObservable';
import { useSession } from '../hooks/useServices';
import { LockScreen } from '../screens/Auth/LockScreen';

/** Hides its children while the app is locked. They stay mounted, so unsaved input survives. */
export function LockGate({ children }: { children: ReactNode }) {
  const { isLocked } = useObservable(useSession().lock.state);
  return (
    <>
      <View aria-hidden={isLocked} style={[styles.content, isLocked && styles.hiddenContent]}>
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
