import { useTranslation } from 'react-i18next';
import type { FuelInterval } from '../../../../domain/fuel/calculateConsumption';
import type { FuelEntry } from '../../../../domain/fuel/fuelEntry';
import { AppText } from '../../../components/content/AppText';
import { ListRow } from '../../../components/layout/ListRow';
import { useFormatters } from '../../../hooks/useFormatters';
import { joinDetails } from '../../../utils/joinDetails';
import { PendingSyncLabel } from '../../Common/PendingSyncLabel';

interface FuelEntryRowProps {
  entry: FuelEntry;
  /** The interval that the entry closes. */
  interval: FuelInterval | undefined;
  onPress(): void;
}

export function FuelEntryRow({ entry, interval, onPress }: FuelEntryRowProps) {
  const { t } = useTranslation();
  const { formatDate, formatDistance, formatMoney, formatNumber, formatQuantity } = useFormatters();
  const isFillUp = entry.litres > 0;

  return (
    <ListRow
      icon={isFillUp ? 'water-outline' : 'flash-outline'}
      title={joinDetails(
        isFillUp && `${formatQuantity(entry.litres)} ${t('fuel.litreUnit')}`,
        formatMoney(entry.cost),
      )}
      subtitle={joinDetails(
        formatDate(entry.date),
        formatDistance(entry.odometerKm),
        isFillUp && !entry.fullTank && t('fuel.tankLevels.partial'),
        entry.hasMissedFillUp && t('fuel.afterMissed'),
      )}
      trailing={
        <AppText variant="subheading">
          {interval && formatNumber(interval.litresPer100Km, 1)}
        </AppText>
      }
      onPress={onPress}
    >
      <PendingSyncLabel recordId={entry.id} />
    </ListRow>
  );
}
