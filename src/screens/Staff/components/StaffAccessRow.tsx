import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { StaffMember } from '../../../../domain/staff/staffMember';
import { Button } from '../../../components/controls/Button';
import { ListRow } from '../../../components/layout/ListRow';
import { spacing } from '../../../constants/theme';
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
        icon="phone-portrait-outline"
        tone="neutral"
        title={t('staff.hasNoApp')}
        subtitle={t('staff.inviteHint')}
      />
      <View style={styles.action}>
        <Button icon="key-outline" label={t('staff.invite')} onPress={() => setIsInviting(true)} />
      </View>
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

const styles = StyleSheet.create({ action: { paddingBottom: spacing.md } });
