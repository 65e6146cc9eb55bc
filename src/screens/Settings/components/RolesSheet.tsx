import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Profile } from '../../../../domain/account/profile';
import type { Role } from '../../../../domain/account/roles';
import { findRoleBusiness } from '../../../../domain/business/findRoleBusiness';
import { Button } from '../../../components/controls/Button';
import { Banner } from '../../../components/feedback/Banner';
import { Sheet } from '../../../components/overlays/Sheet';
import { useToast } from '../../../components/overlays/ToastProvider';
import { useAccount } from '../../../hooks/useAccount';
import { useAction } from '../../../hooks/useAction';
import { useRecords } from '../../../hooks/useRecords';
import { OnlineButton } from '../../Common/OnlineButton';
import { RoleChecklist } from '../../Common/RoleChecklist';

/** Returns one message per business that dropping the roles closes or leaves. */
function useRoleWarnings(profile: Profile, roles: Role[]): string[] | undefined {
  const { t } = useTranslation();
  const { data: businesses } = useRecords('businesses');
  const droppedRoles = profile.roles.filter(role => !roles.includes(role));

  return (
    businesses &&
    droppedRoles.flatMap(role => {
      const business = findRoleBusiness(profile, role, businesses);
      const key =
        role === 'mechanic' ? 'account.leaveGarageWarning' : 'account.closeBusinessWarning';
      return business ? [t(key, { businessName: business.name })] : [];
    })
  );
}

export function RolesSheet({ profile, onClose }: { profile: Profile; onClose(): void }) {
  const { t } = useTranslation();
  const account = useAccount();
  const showToast = useToast();
  const { runAction, errorMessage } = useAction();
  const [roles, setRoles] = useState(profile.roles);
  const [isConfirming, setIsConfirming] = useState(false);
  const warnings = useRoleWarnings(profile, roles);

  async function saveRoles() {
    await runAction(async () => {
      await account.callFunction('updateRoles', { roles });
      showToast(t('account.rolesSaved'));
      onClose();
    });
    setIsConfirming(false);
  }

  async function submitRoles() {
    if (roles.length === 0 || !warnings) {
      return;
    }
    if (warnings.length > 0) {
      setIsConfirming(true);
    } else {
      await saveRoles();
    }
  }

  // iOS presents one modal at a time, so the question replaces this sheet's content.
  if (isConfirming) {
    return (
      <Sheet
        title={t('account.removeRoleTitle')}
        onClose={() => setIsConfirming(false)}
        footer={
          <>
            <Button variant="danger" label={t('account.removeRole')} onPress={saveRoles} />
            <Button
              variant="secondary"
              label={t('common.notNow')}
              onPress={() => setIsConfirming(false)}
            />
          </>
        }
      >
        {warnings?.map(warning => (
          <Banner key={warning} tone="warning" icon="warning-outline" message={warning} />
        ))}
      </Sheet>
    );
  }
  return (
    <Sheet
      title={t('account.yourRoles')}
      errorMessage={roles.length === 0 ? t('account.rolesRequired') : errorMessage}
      onClose={onClose}
      footer={<OnlineButton label={t('account.saveRoles')} onPress={submitRoles} />}
    >
      <RoleChecklist roles={roles} onChange={setRoles} />
    </Sheet>
  );
}
