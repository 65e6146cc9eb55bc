import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { NEARBY_RETAILER_RADIUS_KM } from '../../../../domain/marketplace/partOffer';
import type { Position } from '../../../../domain/records/fieldSchemas';
import { IconButton } from '../../../components/controls/IconButton';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { QueryBoundary } from '../../../components/feedback/QueryBoundary';
import { Skeleton } from '../../../components/feedback/Skeleton';
import { Column } from '../../../components/layout/Column';
import { SectionTitle } from '../../../components/layout/SectionTitle';
import { VirtualList } from '../../../components/layout/VirtualList';
import { useBuyerOrders } from '../../Orders/hooks/useBuyerOrders';
import { useListingFilter } from '../hooks/useListingFilter';
import { NATIONWIDE_RADIUS_KM, useNearbyRetailers } from '../hooks/useNearbyRetailers';
import { CartButton } from './CartButton';
import { ListingFilterBar } from './ListingFilterBar';
import { PartOfferList } from './PartOfferList';
import { RetailerRow } from './RetailerRow';

interface MarketplaceBrowserProps {
  position: Position;
  /** Parts that are added to a cart tie it to this job. */
  jobId?: string;
  searchText?: string;
}

/** Lists nearby retailers, or their parts once there is a search or a category. */
export function MarketplaceBrowser({ position, jobId, searchText }: MarketplaceBrowserProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const filter = useListingFilter(searchText);
  const [isNationwide, setIsNationwide] = useState(false);
  const query = useNearbyRetailers(
    position,
    isNationwide ? NATIONWIDE_RADIUS_KM : NEARBY_RETAILER_RADIUS_KM,
  );
  const openOrders = useBuyerOrders('open');

  const header = (
    <SectionTitle
      title={
        isNationwide
          ? t('marketplace.nationwide')
          : t('marketplace.withinRadius', { radiusKm: NEARBY_RETAILER_RADIUS_KM })
      }
      action={{
        label: t(isNationwide ? 'marketplace.nearby' : 'marketplace.nationwide'),
        onPress: () => setIsNationwide(!isNationwide),
      }}
    />
  );
  return (
    <>
      <ListingFilterBar filter={filter}>
        <IconButton
          icon="receipt-outline"
          tone="brand"
          accessibilityLabel={t('orders.purchases')}
          badgeCount={openOrders.length}
          onPress={() => navigation.navigate('Purchases')}
        />
      </ListingFilterBar>
      <Column flex={1}>
        <QueryBoundary query={query} skeleton={<Skeleton shape="rows" />}>
          {retailers =>
            filter.tokens.length > 0 && retailers.length > 0 ? (
              <PartOfferList
                retailers={retailers}
                tokens={filter.tokens}
                isRetailerShown
                jobId={jobId}
                header={header}
              />
            ) : (
              <VirtualList
                layout="rows"
                items={retailers}
                renderItem={retailer => <RetailerRow retailer={retailer} jobId={jobId} />}
                header={header}
                emptyState={
                  <EmptyState
                    icon="storefront-outline"
                    tone="neutral"
                    title={t('marketplace.noRetailersTitle')}
                    message={t('marketplace.noRetailersMessage')}
                  />
                }
                onRefresh={query.refetch}
              />
            )
          }
        </QueryBoundary>
      </Column>
      <CartButton />
    </>
  );
}
