import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../../components/layout/ListRow';
import { useSyncSummary } from '../../Sync/hooks/useSyncSummary';

export function SyncStatusRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { icon, tone, title } = useSyncSummary();
  return (
    <ListRow
      icon={icon}
      tone={tone}
      title={t('sync.title')}
      subtitle={title}
      onPress={() => navigation.navigate('SyncStatus')}
    />
  );
}
