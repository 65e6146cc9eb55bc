import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { StaffMember } from '../../../../domain/staff/staffMember';
import { ListRow } from '../../../components/layout/ListRow';
import { useAccount } from '../../../hooks/useAccount';
import { useIdentity } from '../../../hooks/useIdentity';
import { AccessCodeSheet } from '../../Business/components/AccessCodeSheet';

/** States the member's access to the app, and issues an invite when they have none. */
export function StaffAccessRow({ member }: { member: StaffMember }) {
  const { t } = useTranslation();
  const account = useAccount();
  const { business } = useIdentity();
  const [isInviting, setIsInviting] = useState(false);

  if (!member.active) {
    return (
      <ListRow
        icon="lock-closed-outline"
        tone="neutral"
        title={t('staff.deactivated')}
        subtitle={t('staff.deactivatedHint')}
      />
    );
  }
  if (member.profileId) {
    return (
      <ListRow
        icon="phone-portrait-outline"
        tone="success"
        title={t('staff.hasApp')}
        subtitle={t('staff.accessHint')}
      />
    );
  }
  return (
    <>
      <ListRow
        icon="key-outline"
        title={t('staff.invite')}
        subtitle={t('staff.accessHint')}
        onPress={() => setIsInviting(true)}
      />
      {isInviting && (
        <AccessCodeSheet
          title={t('staff.invite')}
          instructions={t('staff.inviteInstructions', { name: member.name })}
          issueCode={() => account.callFunction('createStaffInvite', { staffId: member.id })}
          getShareText={code => t('staff.inviteMessage', { businessName: business?.name, code })}
          onClose={() => setIsInviting(false)}
        />
      )}
    </>
  );
}
