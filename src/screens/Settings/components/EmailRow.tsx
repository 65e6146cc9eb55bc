import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Pill } from '../../../components/content/Pill';
import { Button } from '../../../components/controls/Button';
import { ListRow } from '../../../components/layout/ListRow';
import { Row } from '../../../components/layout/Row';
import { useToast } from '../../../components/overlays/ToastProvider';
import { useAccount } from '../../../hooks/useAccount';
import type { RunAction } from '../../../hooks/useAction';
import { useServerQuery } from '../../../hooks/useServerQuery';
import { usePlatform } from '../../../hooks/useServices';
import {
  emailStatusSchema,
  fetchEmailStatus,
  sendVerificationEmail,
} from '../../../services/auth/accountSecurity';

export function EmailRow({ runAction }: { runAction: RunAction }) {
  const { t, i18n } = useTranslation();
  const { connection } = useAccount();
  const { isForeground } = usePlatform();
  const showToast = useToast();
  const { data: status, refetch } = useServerQuery({
    name: 'emailStatus',
    schema: emailStatusSchema,
    fetchData: fetchEmailStatus,
  });

  // The user verifies the address in their mail app, and then returns to this screen.
  useEffect(
    () => isForeground.subscribe(hasReturned => hasReturned && refetch()),
    [isForeground, refetch],
  );

  const resendEmail = () =>
    runAction(async () => {
      await sendVerificationEmail(connection, i18n.language);
      showToast(t('account.resetLinkSent'));
    });

  return (
    <ListRow icon="mail-outline" title={t('account.email')} subtitle={status?.email}>
      {status && (
        <Row justify="space-between" canWrap>
          <Pill
            tone={status.isVerified ? 'success' : 'warning'}
            label={t(status.isVerified ? 'account.verified' : 'account.notVerified')}
          />
          {!status.isVerified && (
            <Button variant="link" label={t('account.sendResetLink')} onPress={resendEmail} />
          )}
        </Row>
      )}
    </ListRow>
  );
}
