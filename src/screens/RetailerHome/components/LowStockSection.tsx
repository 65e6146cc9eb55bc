import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListCard } from '../../../components/layout/ListCard';
import { SectionTitle } from '../../../components/layout/SectionTitle';
import { PartRow } from '../../Stock/components/PartRow';
import { useLowParts } from '../../Stock/hooks/useParts';

const MAX_PART_COUNT = 4;

export function LowStockSection({ businessId }: { businessId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: parts = [] } = useLowParts(businessId);

  if (parts.length === 0) {
    return null;
  }
  return (
    <>
      <SectionTitle
        title={t('stock.lowStock')}
        action={{
          label: t('common.tabs.Stock'),
          onPress: () =>
            navigation.navigate('Tabs', { screen: 'Stock', params: { filter: 'low' } }),
        }}
      />
      <ListCard>
        {parts.slice(0, MAX_PART_COUNT).map(part => (
          <PartRow
            key={part.id}
            part={part}
            onSelect={() => navigation.navigate('PartDetail', { partId: part.id })}
          />
        ))}
      </ListCard>
    </>
  );
}
