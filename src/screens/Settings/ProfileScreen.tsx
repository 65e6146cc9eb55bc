import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Profile } from '../../../domain/account/profile';
import { formatPhone } from '../../../domain/input/phoneNumber';
import { AppText } from '../../components/content/AppText';
import { Avatar } from '../../components/content/Avatar';
import { Button } from '../../components/controls/Button';
import { Card } from '../../components/layout/Card';
import { Column } from '../../components/layout/Column';
import { ListCard } from '../../components/layout/ListCard';
import { ListRow } from '../../components/layout/ListRow';
import { SectionTitle } from '../../components/layout/SectionTitle';
import { Screen } from '../../components/screen/Screen';
import { useAction } from '../../hooks/useAction';
import { useIdentity } from '../../hooks/useIdentity';
import { EmailRow } from './components/EmailRow';
import { PasswordChangeSheet } from './components/PasswordChangeSheet';
import { ProfileDetailsSheet } from './components/ProfileDetailsSheet';
import { RolesSheet } from './components/RolesSheet';

function ProfileDetails({ profile }: { profile: Profile }) {
  const { t } = useTranslation();
  const { runAction, errorMessage } = useAction();
  const [openSheet, setOpenSheet] = useState<'details' | 'roles' | 'password' | null>(null);
  const closeSheet = () => setOpenSheet(null);

  return (
    <Screen title={t('account.profile')} errorMessage={errorMessage}>
      <Card>
        <Column align="center" gap="xs">
          <Avatar name={profile.name} tone="brand" isLarge />
          <AppText variant="heading" align="center">
            {profile.name}
          </AppText>
          <AppText color="muted">{formatPhone(profile.phone)}</AppText>
        </Column>
        <Button
          variant="secondary"
          icon="create-outline"
          label={t('account.editDetails')}
          onPress={() => setOpenSheet('details')}
        />
      </Card>
      <ListCard>
        <ListRow
          icon="people-outline"
          title={t('account.yourRoles')}
          subtitle={profile.roles.map(role => t(`account.roles.${role}`)).join(', ')}
          onPress={() => setOpenSheet('roles')}
        />
      </ListCard>
      <SectionTitle title={t('account.signInDetails')} />
      <ListCard>
        <EmailRow runAction={runAction} />
        <ListRow
          icon="key-outline"
          title={t('account.changePassword')}
          onPress={() => setOpenSheet('password')}
        />
      </ListCard>
      {openSheet === 'details' && <ProfileDetailsSheet profile={profile} onClose={closeSheet} />}
      {openSheet === 'roles' && <RolesSheet profile={profile} onClose={closeSheet} />}
      {openSheet === 'password' && <PasswordChangeSheet onClose={closeSheet} />}
    </Screen>
  );
}

export function ProfileScreen() {
  const { profile } = useIdentity();
  return profile && <ProfileDetails profile={profile} />;
}
