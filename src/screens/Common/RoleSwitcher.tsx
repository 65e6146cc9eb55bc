import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/controls/Button';
import { HeaderChip } from '../../components/controls/HeaderChip';
import { OptionSheet } from '../../components/overlays/OptionSheet';
import { useIdentity } from '../../hooks/useIdentity';
import { usePreferences } from '../../hooks/usePreferences';
import { getRoleOption } from './getRoleOption';

export function RoleSwitcher() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { profile, role } = useIdentity();
  const { updatePreferences } = usePreferences();
  const [isOpen, setIsOpen] = useState(false);

  function openProfile() {
    setIsOpen(false);
    navigation.navigate('Profile');
  }

  if (!profile) {
    return (
      <HeaderChip
        icon="person-outline"
        hasOptions={false}
        label={t('account.signIn')}
        onPress={() => navigation.navigate('Welcome')}
      />
    );
  }
  return (
    <>
      <HeaderChip label={t(`account.roles.${role}`)} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <OptionSheet
          title={t('account.switchRole')}
          options={profile.roles.map(option => getRoleOption(t, option))}
          footer={
            <Button variant="secondary" label={t('account.manageRoles')} onPress={openProfile} />
          }
          value={role}
          onChange={activeRole => updatePreferences({ activeRole })}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
