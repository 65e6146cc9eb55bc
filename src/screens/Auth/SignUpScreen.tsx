import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { MIN_PASSWORD_LENGTH } from '../../../domain/limits';
import { Button } from '../../components/controls/Button';
import { FormTextField } from '../../components/forms/FormTextField';
import { ListCard } from '../../components/layout/ListCard';
import { ListRow } from '../../components/layout/ListRow';
import { Screen } from '../../components/screen/Screen';
import { useAction } from '../../hooks/useAction';
import { useSession } from '../../hooks/useServices';
import { useZodForm } from '../../hooks/useZodForm';
import { emailSchema, newPasswordSchema } from '../../services/auth/credentials';

const formSchema = z.object({ email: emailSchema, password: newPasswordSchema });

export function SignUpScreen() {
  const { t } = useTranslation();
  const session = useSession();
  const { runAction, errorMessage } = useAction();
  const form = useZodForm(formSchema, { email: '', password: '' });

  const submitForm = form.handleSubmit(credentials => runAction(() => session.signUp(credentials)));

  return (
    <Screen
      title={t('account.createAccount')}
      subtitle={t('common.stepOfTotal', { step: 1, total: 2 })}
      errorMessage={errorMessage}
      footer={
        <Button
          label={t('common.continue')}
          isLoading={form.formState.isSubmitting}
          onPress={submitForm}
        />
      }
    >
      <ListCard>
        <ListRow
          icon="cloud-done-outline"
          title={t('account.signUpBenefitTitle')}
          subtitle={t('account.signUpBenefitMessage')}
        />
      </ListCard>
      <FormTextField
        form={form}
        name="email"
        nextName="password"
        kind="email"
        label={t('account.email')}
      />
      <FormTextField
        form={form}
        name="password"
        kind="password"
        autoComplete="new-password"
        label={t('account.password')}
        hint={t('common.validation.tooShort', { minimum: MIN_PASSWORD_LENGTH })}
        onSubmitEditing={submitForm}
      />
    </Screen>
  );
}
