import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { MIN_PASSWORD_LENGTH } from '../../../../domain/limits';
import { FormTextField } from '../../../components/forms/FormTextField';
import { Sheet } from '../../../components/overlays/Sheet';
import { useToast } from '../../../components/overlays/ToastProvider';
import { useAccount } from '../../../hooks/useAccount';
import { useAction } from '../../../hooks/useAction';
import { useZodForm } from '../../../hooks/useZodForm';
import { changePassword } from '../../../services/auth/accountSecurity';
import { newPasswordSchema } from '../../../services/auth/credentials';
import { OnlineButton } from '../../Common/OnlineButton';

const formSchema = z.object({ currentPassword: z.string().min(1), newPassword: newPasswordSchema });

export function PasswordChangeSheet({ onClose }: { onClose(): void }) {
  const { t } = useTranslation();
  const { connection } = useAccount();
  const showToast = useToast();
  const { runAction, errorMessage } = useAction();
  const form = useZodForm(formSchema, { currentPassword: '', newPassword: '' });

  const submitForm = form.handleSubmit(({ currentPassword, newPassword }) =>
    runAction(async () => {
      await changePassword(connection, currentPassword, newPassword);
      showToast(t('account.passwordChanged'));
      onClose();
    }),
  );

  return (
    <Sheet
      title={t('account.changePassword')}
      errorMessage={errorMessage}
      hasUnsavedChanges={form.formState.isDirty}
      onClose={onClose}
      footer={
        <OnlineButton
          label={t('account.changePassword')}
          isLoading={form.formState.isSubmitting}
          onPress={submitForm}
        />
      }
    >
      <FormTextField
        form={form}
        name="currentPassword"
        nextName="newPassword"
        kind="password"
        label={t('account.currentPassword')}
      />
      <FormTextField
        form={form}
        name="newPassword"
        kind="password"
        autoComplete="new-password"
        label={t('account.newPassword')}
        hint={t('common.validation.tooShort', { minimum: MIN_PASSWORD_LENGTH })}
        onSubmitEditing={submitForm}
      />
    </Sheet>
  );
}
