import { useTranslation } from 'react-i18next';
import type { NearbyRetailer } from '../../../domain/marketplace/partOffer';
import { toKigaliMoment } from '../../../domain/time/kigaliTime';
import { IconButton } from '../../components/controls/IconButton';
import { ListCard } from '../../components/layout/ListCard';
import { ListRow } from '../../components/layout/ListRow';
import { Screen } from '../../components/screen/Screen';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useDialer } from '../../hooks/useDialer';
import { useFormatters } from '../../hooks/useFormatters';
import type { RouteProps } from '../../navigation/routes';
import { joinDetails } from '../../utils/joinDetails';
import { formatDayHours } from '../Business/formatDayHours';
import { MessageButton } from '../Messages/components/MessageButton';
import { CartButton } from './components/CartButton';
import { ListingFilterBar } from './components/ListingFilterBar';
import { PartOfferList } from './components/PartOfferList';
import { useListingFilter } from './hooks/useListingFilter';

function RetailerDetails({ retailer }: { retailer: NearbyRetailer }) {
  const { t } = useTranslation();
  const { formatDistance } = useFormatters();
  const dialPhone = useDialer();
  const weekdayIndex = toKigaliMoment(useCurrentTime()).isoWeekday() - 1;
  const hours = retailer.openingHours?.[weekdayIndex];
  const hoursText = hours
    ? t('marketplace.hoursToday', { hours: formatDayHours(hours) })
    : t('marketplace.closedToday');

  return (
    <ListCard>
      <ListRow
        icon="location-outline"
        tone="neutral"
        title={retailer.landmark}
        subtitle={joinDetails(
          formatDistance(retailer.distanceKm),
          retailer.openingHours && hoursText,
        )}
        trailing={
          <IconButton
            icon="call-outline"
            tone="brand"
            accessibilityLabel={t('common.callName', { name: retailer.name })}
            onPress={() => dialPhone(retailer.phone)}
          />
        }
      />
    </ListCard>
  );
}

export function RetailerCatalogueScreen({ route }: RouteProps<'RetailerCatalogue'>) {
  const { retailer, jobId } = route.params;
  const filter = useListingFilter();

  return (
    <Screen
      title={retailer.name}
      isScrollable={false}
      actions={<MessageButton subject={{ businessId: retailer.id, businessName: retailer.name }} />}
    >
      <ListingFilterBar filter={filter} />
      <PartOfferList
        retailers={[retailer]}
        tokens={filter.tokens}
        isRetailerShown={false}
        jobId={jobId}
        header={<RetailerDetails retailer={retailer} />}
      />
      <CartButton retailerId={retailer.id} />
    </Screen>
  );
}
