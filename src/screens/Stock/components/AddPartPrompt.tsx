import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/controls/Button';
import { EmptyState } from '../../../components/feedback/EmptyState';

export function AddPartPrompt({ businessId }: { businessId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <>
      <EmptyState
        icon="cube"
        title={t('stock.emptyTitle')}
        message={t('stock.emptyMessage')}
        action={{
          label: t('changes.createPart'),
          icon: 'add',
          onPress: () => navigation.navigate('PartForm', { businessId }),
        }}
      />
      <Button
        variant="secondary"
        icon="download-outline"
        label={t('stock.import.title')}
        onPress={() => navigation.navigate('PartImport', { businessId })}
      />
    </>
  );
}
