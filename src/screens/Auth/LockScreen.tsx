import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Keyboard, Platform, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppLogo } from '../../components/content/AppLogo';
import { AppText } from '../../components/content/AppText';
import { Gradient } from '../../components/content/Gradient';
import { Button } from '../../components/controls/Button';
import { ErrorBanner } from '../../components/feedback/ErrorBanner';
import { createStyles } from '../../components/theme/createStyles';
import { radius, spacing } from '../../constants/theme';
import { useAction } from '../../hooks/useAction';
import { useBiometricLock } from '../../hooks/useBiometricLock';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useSession } from '../../hooks/useServices';

/** Android's back button leaves the app, instead of navigating the screens behind the lock. */
function interceptBackButton() {
  if (Platform.OS !== 'android') {
    return undefined;
  }
  const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
    BackHandler.exitApp();
    return true;
  });
  return () => subscription.remove();
}

export function LockScreen() {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  // The password cannot be checked offline, and choosing it signs the account out.
  const isOnline = useIsOnline();
  const session = useSession();
  const { requestUnlock, remainingAttemptCount } = useBiometricLock();
  const { runAction, errorMessage } = useAction();

  useEffect(interceptBackButton, []);
  useEffect(() => {
    Keyboard.dismiss();
    runAction(requestUnlock);
  }, [runAction, requestUnlock]);

  return (
    <View style={StyleSheet.absoluteFill}>
      <Gradient />
      <View style={styles.hero}>
        <AppLogo />
        <AppText variant="title" color="onBrand" align="center" role="heading">
          {t('account.lockedTitle')}
        </AppText>
      </View>
      <View style={[styles.panel, { paddingBottom: insets.bottom + spacing.lg }]}>
        <AppText color="muted" align="center" aria-live="polite">
          {t('account.attemptsLeft', { remainingAttemptCount })}
        </AppText>
        <ErrorBanner message={errorMessage} />
        <Button
          icon="finger-print"
          label={t('account.unlock')}
          onPress={() => runAction(requestUnlock)}
        />
        <Button
          variant="link"
          label={t('account.usePassword')}
          isDisabled={!isOnline}
          onPress={() => runAction(() => session.requirePassword())}
        />
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  hero: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    padding: spacing.gutter,
  },
  panel: {
    gap: spacing.md,
    padding: spacing.gutter,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.surface,
  },
}));
