import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListCard } from '../../../components/layout/ListCard';
import { SectionTitle } from '../../../components/layout/SectionTitle';
import { useSettlements } from '../hooks/useSettlements';
import { SettlementRow } from './SettlementRow';

const MAX_ROW_COUNT = 3;

/** The first few settlements, with a link to all of them. Renders nothing without any. */
export function SettlementsSection({ title, view }: { title: string; view?: 'requested' }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: settlements = [] } = useSettlements(view);

  return (
    settlements.length > 0 && (
      <>
        <SectionTitle
          title={title}
          action={{
            label: t('earnings.seeAll'),
            onPress: () => navigation.navigate('Settlements'),
          }}
        />
        <ListCard>
          {settlements.slice(0, MAX_ROW_COUNT).map(settlement => (
            <SettlementRow key={settlement.id} settlement={settlement} />
          ))}
        </ListCard>
      </>
    )
  );
}
