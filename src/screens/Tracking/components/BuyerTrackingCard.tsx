import { useTranslation } from 'react-i18next';
import type { Order } from '../../../../domain/orders/order';
import { AppText } from '../../../components/content/AppText';
import { Stat } from '../../../components/content/Stat';
import { Banner } from '../../../components/feedback/Banner';
import { Card } from '../../../components/layout/Card';
import { Column } from '../../../components/layout/Column';
import { Divider } from '../../../components/layout/Divider';
import { Row } from '../../../components/layout/Row';
import { useRecord } from '../../../hooks/useRecords';
import { DriverPositionMap } from './DriverPositionMap';
import { TripDriverRow } from './TripDriverRow';

export function BuyerTrackingCard({ order, tripId }: { order: Order; tripId: string }) {
  const { t } = useTranslation();
  const { data: tripPosition } = useRecord('tripPositions', tripId);
  const { data: deliveryCode } = useRecord('deliveryCodes', tripId);

  if (tripPosition === null && order.status === 'out_for_delivery') {
    return <Banner tone="neutral" icon="bicycle-outline" message={t('delivery.trackingEnded')} />;
  }
  return (
    tripPosition && (
      <Card>
        <TripDriverRow driver={tripPosition.driver} />
        <DriverPositionMap order={order} tripId={tripId} />
        {deliveryCode && (
          <>
            <Divider />
            <Row gap="lg">
              <Stat
                size="display"
                color="brand"
                label={t('delivery.code')}
                value={deliveryCode.code}
              />
              <Column flex={1}>
                <AppText variant="caption" color="muted">
                  {t('delivery.buyerCodeHint')}
                </AppText>
              </Column>
            </Row>
          </>
        )}
      </Card>
    )
  );
}
