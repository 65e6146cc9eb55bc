import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Language } from '../../../domain/account/profile';
import { formatPhone } from '../../../domain/input/phoneNumber';
import { Avatar } from '../../components/content/Avatar';
import { Pill } from '../../components/content/Pill';
import { Button } from '../../components/controls/Button';
import { ListCard } from '../../components/layout/ListCard';
import { ListRow } from '../../components/layout/ListRow';
import { Row } from '../../components/layout/Row';
import { SectionTitle } from '../../components/layout/SectionTitle';
import { OptionSheet } from '../../components/overlays/OptionSheet';
import { Screen } from '../../components/screen/Screen';
import { useAccount } from '../../hooks/useAccount';
import { useAction } from '../../hooks/useAction';
import { useIdentity } from '../../hooks/useIdentity';
import { usePreferences } from '../../hooks/usePreferences';
import { LANGUAGE_NAMES } from '../../i18n/createI18n';
import { THEME_MODES } from '../../redux/preferencesSlice';
import { LanguageSheet } from '../Common/LanguageSheet';
import { AboutSheet } from './components/AboutSheet';
import { BiometricLockCard } from './components/BiometricLockCard';
import { DataExportRow } from './components/DataExportRow';
import { SignOutButton } from './components/SignOutButton';
import { SyncStatusRow } from './components/SyncStatusRow';

export function SettingsScreen() {
  const { t, i18n } = useTranslation();
  const navigation = useNavigation();
  const account = useAccount();
  const { outbox } = account;
  const { profile } = useIdentity();
  const { preferences, updatePreferences } = usePreferences();
  const { runAction, errorMessage } = useAction();
  const [openSheet, setOpenSheet] = useState<'language' | 'theme' | 'about' | null>(null);
  const closeSheet = () => setOpenSheet(null);

  function saveProfileLanguage(language: Language) {
    if (profile) {
      runAction(() => outbox.submitCommand('updateProfile', { language }));
    }
  }

  return (
    <Screen title={t('account.settings')} errorMessage={errorMessage}>
      <ListCard>
        {profile ? (
          <ListRow
            leading={<Avatar name={profile.name} tone="brand" />}
            title={profile.name}
            subtitle={formatPhone(profile.phone)}
            onPress={() => navigation.navigate('Profile')}
          >
            <Row gap="xs" canWrap>
              {profile.roles.map(role => (
                <Pill key={role} tone="neutral" label={t(`account.roles.${role}`)} />
              ))}
            </Row>
          </ListRow>
        ) : (
          <ListRow
            icon="person-outline"
            title={t('account.signIn')}
            subtitle={t('account.guestWarning')}
            onPress={() => navigation.navigate('Welcome')}
          />
        )}
      </ListCard>
      <SectionTitle title={t('account.preferences')} />
      <ListCard>
        <ListRow
          icon="language-outline"
          title={t('account.language')}
          subtitle={LANGUAGE_NAMES[i18n.language as Language]}
          onPress={() => setOpenSheet('language')}
        />
        <ListRow
          icon="contrast-outline"
          title={t('account.theme')}
          subtitle={t(`account.themeModes.${preferences.themeMode}`)}
          onPress={() => setOpenSheet('theme')}
        />
        <ListRow
          icon="notifications-outline"
          title={t('notifications.title')}
          onPress={() => navigation.navigate('NotificationSettings')}
        />
      </ListCard>
      {profile && (
        <BiometricLockCard
          runAction={runAction}
          onChange={biometricOn => outbox.submitCommand('updateProfile', { biometricOn })}
        />
      )}
      <SectionTitle title={t('account.yourData')} />
      <ListCard>
        {profile && <SyncStatusRow />}
        <DataExportRow runAction={runAction} />
        <ListRow
          icon="shield-checkmark-outline"
          title={t('account.privacyNotice')}
          onPress={() => navigation.navigate('Privacy')}
        />
        <ListRow
          icon="information-circle-outline"
          title={t('account.about')}
          onPress={() => setOpenSheet('about')}
        />
      </ListCard>
      {profile && <SignOutButton runAction={runAction} />}
      {profile && (
        <Button
          variant="link"
          label={t('account.deletion.title')}
          onPress={() => navigation.navigate('AccountDeletion')}
        />
      )}
      {openSheet === 'about' && <AboutSheet onClose={closeSheet} />}
      {openSheet === 'language' && (
        <LanguageSheet onChange={saveProfileLanguage} onClose={closeSheet} />
      )}
      {openSheet === 'theme' && (
        <OptionSheet
          title={t('account.theme')}
          options={THEME_MODES.map(mode => ({
            value: mode,
            label: t(`account.themeModes.${mode}`),
          }))}
          value={preferences.themeMode}
          onChange={themeMode => updatePreferences({ themeMode })}
          onClose={closeSheet}
        />
      )}
    </Screen>
  );
}
