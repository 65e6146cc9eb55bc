import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { limitToAvailableQty, MAX_PUBLISHED_QTY } from '../../../../domain/marketplace/listing';
import type { PartOffer } from '../../../../domain/marketplace/partOffer';
import { AppText } from '../../../components/content/AppText';
import { Banner } from '../../../components/feedback/Banner';
import { OptionField } from '../../../components/forms/OptionField';
import { Card } from '../../../components/layout/Card';
import { Column } from '../../../components/layout/Column';
import { Row } from '../../../components/layout/Row';
import { useFormatters } from '../../../hooks/useFormatters';
import { joinDetails } from '../../../utils/joinDetails';
import { StockLevelPill } from '../../Stock/components/StockLevelPill';
import type { ReorderItem } from '../hooks/useReorderItems';

const SKIP_OPTION_VALUE = 'skip';

interface ReorderItemCardProps {
  item: ReorderItem;
  offers: PartOffer[];
  selectedOffer: PartOffer | undefined;
  jobId?: string;
  /** offerId matches no offer when the user skips the part. */
  onSelect(offerId: string): void;
}

function SupplierField({
  item: { part, qty },
  offers,
  selectedOffer,
  jobId,
  onSelect,
}: ReorderItemCardProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDistance, formatMoney } = useFormatters();

  const describeOffer = ({ price, retailer, availableQty, condition }: PartOffer) =>
    joinDetails(
      formatMoney(price),
      formatDistance(retailer.distanceKm),
      condition === 'used' && t('stock.conditions.used'),
      availableQty < MAX_PUBLISHED_QTY && t('stock.qtyInStock', { qty: availableQty }),
    );

  if (qty === 0) {
    return <Banner tone="info" icon="receipt-outline" message={t('marketplace.alreadyOrdered')} />;
  }
  if (offers.length === 0) {
    return (
      <Banner
        tone="neutral"
        icon="search-outline"
        message={t('marketplace.noSkuMatch')}
        action={{
          label: t('marketplace.search'),
          onPress: () => navigation.navigate('Marketplace', { searchText: part.name, jobId }),
        }}
      />
    );
  }
  return (
    <OptionField
      label={t('marketplace.orderQtyFrom', {
        qty: selectedOffer ? limitToAvailableQty(selectedOffer, qty) : qty,
      })}
      hint={selectedOffer && describeOffer(selectedOffer)}
      options={[
        ...offers.map(offer => ({
          value: offer.id,
          label: offer.retailer.name,
          description: describeOffer(offer),
        })),
        { value: SKIP_OPTION_VALUE, label: t('marketplace.skipPart') },
      ]}
      value={selectedOffer?.id ?? SKIP_OPTION_VALUE}
      onChange={onSelect}
    />
  );
}

export function ReorderItemCard(props: ReorderItemCardProps) {
  const { part } = props.item;

  return (
    <Card>
      <Row>
        <Column flex={1}>
          <AppText variant="subheading">{part.name}</AppText>
          <AppText variant="caption" color="muted">
            {part.sku}
          </AppText>
        </Column>
        <StockLevelPill part={part} />
      </Row>
      <SupplierField {...props} />
    </Card>
  );
}
