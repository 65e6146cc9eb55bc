import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { FormTextField } from '../../components/forms/FormTextField';
import { ListCard } from '../../components/layout/ListCard';
import { ListRow } from '../../components/layout/ListRow';
import { useConfirmation } from '../../components/overlays/ConfirmProvider';
import { useToast } from '../../components/overlays/ToastProvider';
import { Screen } from '../../components/screen/Screen';
import { useAccount } from '../../hooks/useAccount';
import { useAction } from '../../hooks/useAction';
import { useSession } from '../../hooks/useServices';
import { useZodForm } from '../../hooks/useZodForm';
import { verifyPassword } from '../../services/auth/accountSecurity';
import { OnlineButton } from '../Common/OnlineButton';
import { OpenCommitmentsBanner } from './components/OpenCommitmentsBanner';

const formSchema = z.object({ password: z.string().min(1) });

export function AccountDeletionScreen() {
  const { t } = useTranslation();
  const session = useSession();
  const account = useAccount();
  const showToast = useToast();
  const requestConfirmation = useConfirmation();
  const { runAction, errorMessage } = useAction();
  const form = useZodForm(formSchema, { password: '' });

  const submitForm = form.handleSubmit(({ password }) =>
    runAction(async () => {
      if (
        await requestConfirmation({
          title: t('account.deletion.confirmTitle'),
          message: t('account.deletion.confirmMessage'),
          confirmLabel: t('account.deletion.confirm'),
        })
      ) {
        await verifyPassword(account.connection, password);
        await account.connection.callFunction('deleteAccount', null);
        await session.eraseAccount(account);
        showToast(t('account.deletion.accepted'));
      }
    }),
  );

  return (
    <Screen
      title={t('account.deletion.title')}
      errorMessage={errorMessage}
      footer={
        <OnlineButton
          icon="trash-outline"
          label={t('account.deletion.title')}
          isLoading={form.formState.isSubmitting}
          onPress={submitForm}
        />
      }
    >
      <OpenCommitmentsBanner />
      <ListCard>
        <ListRow
          icon="trash-outline"
          tone="danger"
          title={t('account.deletion.removedTitle')}
          subtitle={t('account.deletion.removedText')}
        />
        <ListRow
          icon="receipt-outline"
          tone="neutral"
          title={t('account.deletion.keptTitle')}
          subtitle={t('account.deletion.keptText')}
        />
      </ListCard>
      <FormTextField
        form={form}
        name="password"
        kind="password"
        label={t('account.password')}
        hint={t('account.deletion.passwordHint')}
        onSubmitEditing={submitForm}
      />
    </Screen>
  );
}
