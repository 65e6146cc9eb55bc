import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Profile } from '../../../../domain/account/profile';
import { Sheet } from '../../../components/overlays/Sheet';
import { useAccount } from '../../../hooks/useAccount';
import { useAction } from '../../../hooks/useAction';
import { OnlineButton } from '../../Common/OnlineButton';
import { RoleChecklist } from '../../Common/RoleChecklist';

export function RolesSheet({ profile, onClose }: { profile: Profile; onClose(): void }) {
  const { t } = useTranslation();
  const account = useAccount();
  const { runAction, errorMessage } = useAction();
  const [roles, setRoles] = useState(profile.roles);

  const saveRoles = () =>
    roles.length > 0 &&
    runAction(() => account.callFunction('updateRoles', { roles }).then(onClose));

  return (
    <Sheet
      title={t('account.yourRoles')}
      errorMessage={roles.length === 0 ? t('account.rolesRequired') : errorMessage}
      onClose={onClose}
      footer={<OnlineButton label={t('account.saveRoles')} onPress={saveRoles} />}
    >
      <RoleChecklist roles={roles} onChange={setRoles} />
    </Sheet>
  );
}
