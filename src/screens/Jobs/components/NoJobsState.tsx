import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../components/feedback/EmptyState';

export function NoJobsState({ title }: { title: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <EmptyState
      icon="construct"
      title={title}
      message={t('jobs.createHint')}
      action={{
        label: t('changes.createWalkInJob'),
        icon: 'add',
        onPress: () => navigation.navigate('NewJob'),
      }}
    />
  );
}
