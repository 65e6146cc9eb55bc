import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/feedback/EmptyState';

/** Shown to a guest in place of a feature that needs an account. */
export function SignInPrompt({ message }: { message: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState
      icon="person"
      title={t('account.signInRequired')}
      message={message}
      action={{ label: t('account.signIn'), onPress: () => navigation.navigate('Welcome') }}
    />
  );
}
