import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Button } from '../../../components/controls/Button';
import { FormTextField } from '../../../components/forms/FormTextField';
import { Sheet } from '../../../components/overlays/Sheet';
import { useToast } from '../../../components/overlays/ToastProvider';
import { useAction } from '../../../hooks/useAction';
import { useSession } from '../../../hooks/useServices';
import { useZodForm } from '../../../hooks/useZodForm';
import { emailSchema } from '../../../services/auth/credentials';

const formSchema = z.object({ email: emailSchema });

export function PasswordResetSheet({ email, onClose }: { email: string; onClose(): void }) {
  const { t, i18n } = useTranslation();
  const session = useSession();
  const showToast = useToast();
  const { runAction, errorMessage } = useAction();
  const form = useZodForm(formSchema, { email });

  const submitForm = form.handleSubmit(values =>
    runAction(async () => {
      await session.sendPasswordReset(values.email, i18n.language);
      showToast(t('account.resetLinkSent'));
      onClose();
    }),
  );

  return (
    <Sheet
      title={t('account.resetPassword')}
      errorMessage={errorMessage}
      onClose={onClose}
      footer={
        <Button
          label={t('account.sendResetLink')}
          isLoading={form.formState.isSubmitting}
          onPress={submitForm}
        />
      }
    >
      <FormTextField
        form={form}
        name="email"
        kind="email"
        label={t('account.email')}
        hint={t('account.resetHint')}
        onSubmitEditing={submitForm}
      />
    </Sheet>
  );
}
