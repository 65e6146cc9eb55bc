import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/controls/Button';
import { useConfirmation } from '../../../components/overlays/ConfirmProvider';
import type { RunAction } from '../../../hooks/useAction';
import { useSession } from '../../../hooks/useServices';
import { useSyncStatus } from '../../../hooks/useSyncStatus';

export function SignOutButton({ runAction }: { runAction: RunAction }) {
  const { t } = useTranslation();
  const session = useSession();
  const requestConfirmation = useConfirmation();
  const { pendingCount, rejectedCount } = useSyncStatus();
  const unsentCount = pendingCount + rejectedCount;

  async function confirmSignOut() {
    const isConfirmed = await requestConfirmation({
      title: t('account.signOutTitle'),
      message:
        unsentCount > 0
          ? t('account.signOutPending', { count: unsentCount })
          : t('account.signOutMessage'),
      confirmLabel: t('account.signOut'),
    });
    if (isConfirmed) {
      await runAction(() => session.signOut());
    }
  }

  return (
    <Button
      variant="secondary"
      icon="log-out-outline"
      label={t('account.signOut')}
      onPress={confirmSignOut}
    />
  );
}
