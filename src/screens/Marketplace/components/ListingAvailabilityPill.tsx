import { useTranslation } from 'react-i18next';
import { MAX_PUBLISHED_QTY, type Listing } from '../../../../domain/marketplace/listing';
import { Pill } from '../../../components/content/Pill';

export function ListingAvailabilityPill({ listing: { availableQty } }: { listing: Listing }) {
  const { t } = useTranslation();

  if (availableQty === 0) {
    return <Pill tone="danger" label={t('stock.outOfStock')} />;
  }
  return (
    <Pill
      tone="success"
      label={t(
        availableQty < MAX_PUBLISHED_QTY ? 'stock.qtyInStock' : 'marketplace.qtyOrMoreInStock',
        { qty: availableQty },
      )}
    />
  );
}
