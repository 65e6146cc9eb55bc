import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { BestSeller } from '../../../../domain/orders/salesReport';
import { ListCard } from '../../../components/layout/ListCard';
import { ListRow } from '../../../components/layout/ListRow';
import { SectionTitle } from '../../../components/layout/SectionTitle';
import { useFormatters } from '../../../hooks/useFormatters';

const MAX_SELLER_COUNT = 5;

export function BestSellersSection({ bestSellers }: { bestSellers: BestSeller[] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatNumber } = useFormatters();

  return (
    <>
      <SectionTitle title={t('orders.report.bestSellers')} />
      <ListCard>
        {bestSellers.slice(0, MAX_SELLER_COUNT).map(({ partId, name, qty, amount }) => (
          <ListRow
            key={partId}
            title={name}
            subtitle={t('orders.report.qtySold', { qty })}
            value={formatNumber(amount)}
            onPress={() => navigation.navigate('PartDetail', { partId })}
          />
        ))}
      </ListCard>
    </>
  );
}
