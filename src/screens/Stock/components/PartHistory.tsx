import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { MovementReason, StockMovement } from '../../../../domain/stock/stockMovement';
import type { IconName } from '../../../components/content/Icon';
import { Button } from '../../../components/controls/Button';
import { ListCard } from '../../../components/layout/ListCard';
import { ListRow } from '../../../components/layout/ListRow';
import { SectionTitle } from '../../../components/layout/SectionTitle';
import { useFormatters } from '../../../hooks/useFormatters';
import { useRecords } from '../../../hooks/useRecords';
import { joinDetails } from '../../../utils/joinDetails';
import { sortDescending } from '../../../utils/sortDescending';

const PAGE_SIZE = 15;

const REASON_ICONS: Record<MovementReason, IconName> = {
  received: 'arrow-down-outline',
  used: 'construct-outline',
  sold: 'cash-outline',
  counted: 'clipboard-outline',
  returned: 'arrow-undo-outline',
};

function MovementRow({ movement }: { movement: StockMovement }) {
  const { reason, delta, jobId, orderId } = movement;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDateTime, formatNumber } = useFormatters();

  function openSubject() {
    if (jobId) {
      navigation.navigate('JobDetail', { jobId });
    } else if (orderId) {
      navigation.navigate('Order', { orderId });
    }
  }

  return (
    <ListRow
      icon={REASON_ICONS[reason]}
      tone={delta > 0 ? 'success' : 'neutral'}
      title={t(jobId ? 'stock.usedOnJob' : `stock.reasons.${reason}`)}
      subtitle={joinDetails(movement.actorName, formatDateTime(movement.at))}
      value={`${delta < 0 ? '−' : '+'}${formatNumber(Math.abs(delta))}`}
      onPress={jobId || orderId ? openSubject : undefined}
    />
  );
}

export function PartHistory({ partId }: { partId: string }) {
  const { t } = useTranslation();
  const { data: movements = [] } = useRecords('stockMovements', { where: { partId } });
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);

  if (movements.length === 0) {
    return null;
  }
  return (
    <>
      <SectionTitle title={t('stock.history')} />
      <ListCard>
        {sortDescending(movements, movement => movement.at)
          .slice(0, visibleCount)
          .map(movement => (
            <MovementRow key={movement.id} movement={movement} />
          ))}
      </ListCard>
      {movements.length > visibleCount && (
        <Button
          variant="link"
          label={t('stock.showMore')}
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </>
  );
}
