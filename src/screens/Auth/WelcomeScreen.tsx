import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { z } from 'zod';
import { AppText } from '../../components/content/AppText';
import { Button } from '../../components/controls/Button';
import { Banner } from '../../components/feedback/Banner';
import { ErrorBanner } from '../../components/feedback/ErrorBanner';
import { FormTextField } from '../../components/forms/FormTextField';
import { Column } from '../../components/layout/Column';
import { Row } from '../../components/layout/Row';
import { Screen } from '../../components/screen/Screen';
import { createStyles } from '../../components/theme/createStyles';
import { radius, spacing } from '../../constants/theme';
import { useAction } from '../../hooks/useAction';
import { useObservable } from '../../hooks/useObservable';
import { useSession } from '../../hooks/useServices';
import { useZodForm } from '../../hooks/useZodForm';
import type { RouteProps } from '../../navigation/routes';
import { emailSchema } from '../../services/auth/credentials';
import { isNetworkError } from '../../utils/errorCodes';
import { PasswordResetSheet } from './components/PasswordResetSheet';
import { WelcomeHero } from './components/WelcomeHero';

const formSchema = z.object({ email: emailSchema, password: z.string().min(1) });

export function WelcomeScreen({ navigation }: RouteProps<'Welcome'>) {
  const { t } = useTranslation();
  const styles = useStyles();
  const session = useSession();
  const sessionState = useObservable(session.state);
  const { runAction, error, errorMessage } = useAction();
  const form = useZodForm(formSchema, { email: '', password: '' });
  const [isResettingPassword, setIsResettingPassword] = useState(false);

  const submitForm = form.handleSubmit(credentials => runAction(() => session.signIn(credentials)));
  const continueAsGuest = () =>
    navigation.canGoBack() ? navigation.goBack() : runAction(() => session.continueAsGuest());

  return (
    <Screen hero={<WelcomeHero />} hasPadding={false}>
      <View style={styles.panel}>
        <AppText variant="title" role="heading">
          {t('account.signIn')}
        </AppText>
        {sessionState.status === 'signedOut' && sessionState.hasExpired && (
          <Banner tone="info" icon="time-outline" message={t('account.sessionExpired')} />
        )}
        <FormTextField
          form={form}
          name="email"
          nextName="password"
          kind="email"
          label={t('account.email')}
        />
        <Column>
          <FormTextField
            form={form}
            name="password"
            kind="password"
            label={t('account.password')}
            returnKeyType="go"
            onSubmitEditing={submitForm}
          />
          <Row justify="flex-end">
            <Button
              variant="link"
              label={t('account.forgotPassword')}
              onPress={() => setIsResettingPassword(true)}
            />
          </Row>
        </Column>
        <ErrorBanner message={errorMessage} />
        <Button
          label={t(isNetworkError(error) ? 'common.retry' : 'account.signIn')}
          isLoading={form.formState.isSubmitting}
          onPress={submitForm}
        />
        <Button
          variant="secondary"
          label={t('account.createAccount')}
          onPress={() => navigation.navigate('SignUp')}
        />
        <Button variant="link" label={t('account.continueAsGuest')} onPress={continueAsGuest} />
      </View>
      {isResettingPassword && (
        <PasswordResetSheet
          email={form.getValues('email')}
          onClose={() => setIsResettingPassword(false)}
        />
      )}
    </Screen>
  );
}

const useStyles = createStyles(({ colors }) => ({
  panel: {
    flexGrow: 1,
    gap: spacing.md,
    marginTop: -radius.sheet,
    padding: spacing.gutter,
    paddingTop: spacing.xl,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.surface,
  },
}));
