import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  buildPartOffers,
  type NearbyRetailer,
  type PartOffer,
} from '../../../../domain/marketplace/partOffer';
import { AppText } from '../../../components/content/AppText';
import { Button } from '../../../components/controls/Button';
import { Banner } from '../../../components/feedback/Banner';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { ErrorBanner } from '../../../components/feedback/ErrorBanner';
import { NoResultsState } from '../../../components/feedback/NoResultsState';
import { QueryBoundary } from '../../../components/feedback/QueryBoundary';
import { Skeleton } from '../../../components/feedback/Skeleton';
import { Column } from '../../../components/layout/Column';
import { ListRow } from '../../../components/layout/ListRow';
import { Row } from '../../../components/layout/Row';
import { VirtualList } from '../../../components/layout/VirtualList';
import { useFormatters } from '../../../hooks/useFormatters';
import { translateError } from '../../../i18n/translateError';
import { joinDetails } from '../../../utils/joinDetails';
import { sortDescending } from '../../../utils/sortDescending';
import { PartThumbnail } from '../../Stock/components/PartThumbnail';
import { useListingSearch } from '../hooks/useListingSearch';
import { ListingAvailabilityPill } from './ListingAvailabilityPill';

interface PartOfferListProps {
  retailers: NearbyRetailer[];
  tokens: string[];
  /** False in one retailer's catalogue. */
  isRetailerShown: boolean;
  jobId?: string;
  header: ReactElement;
}

export function PartOfferList({
  retailers,
  tokens,
  isRetailerShown,
  jobId,
  header,
}: PartOfferListProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDistance, formatMoney } = useFormatters();
  const query = useListingSearch({ retailerIds: retailers.map(retailer => retailer.id), tokens });

  function renderOffer(offer: PartOffer) {
    return (
      <ListRow
        leading={<PartThumbnail part={offer} />}
        title={offer.name}
        subtitle={joinDetails(
          offer.condition === 'used' && t('stock.conditions.used'),
          offer.brand,
          offer.sku,
        )}
        onPress={() => navigation.navigate('Listing', { offer, jobId })}
      >
        <Column gap="xs">
          <Row gap="sm" canWrap>
            <AppText variant="subheading">{formatMoney(offer.price)}</AppText>
            <ListingAvailabilityPill listing={offer} />
          </Row>
          {isRetailerShown && (
            <AppText variant="caption" color="muted">
              {joinDetails(offer.retailer.name, formatDistance(offer.retailer.distanceKm))}
            </AppText>
          )}
        </Column>
      </ListRow>
    );
  }

  const emptyResult =
    tokens.length > 0 ? (
      <NoResultsState />
    ) : (
      <EmptyState
        icon="cube-outline"
        tone="neutral"
        title={t('marketplace.emptyCatalogueTitle')}
        message={t('marketplace.emptyCatalogueMessage')}
      />
    );
  return (
    <VirtualList
      layout="rows"
      items={sortDescending(buildPartOffers(query.data ?? [], retailers), offer =>
        Number(offer.availableQty > 0),
      )}
      renderItem={renderOffer}
      header={
        <Column gap="md">
          {header}
          {query.isStoredResult && (
            <Banner tone="neutral" icon="time-outline" message={t('marketplace.storedResults')} />
          )}
        </Column>
      }
      emptyState={
        <QueryBoundary query={query} skeleton={<Skeleton shape="rows" />}>
          {() =>
            query.hasNextPage ? (
              <AppText color="muted">{t('marketplace.noMatchYet')}</AppText>
            ) : (
              emptyResult
            )
          }
        </QueryBoundary>
      }
      footer={
        query.hasNextPage ? (
          <Column gap="sm">
            <ErrorBanner message={query.error && translateError(t, query.error)} />
            <Button variant="secondary" label={t('stock.showMore')} onPress={query.fetchNextPage} />
          </Column>
        ) : undefined
      }
      onRefresh={query.refetch}
    />
  );
}
