import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { Order } from '../../../../domain/orders/order';
import { ListCard } from '../../../components/layout/ListCard';
import { ListRow } from '../../../components/layout/ListRow';
import { useRecord } from '../../../hooks/useRecords';
import { joinDetails } from '../../../utils/joinDetails';
import { ContactRow } from '../../Customers/components/ContactRow';
import { useOrderViewer } from '../hooks/useOrderViewer';

function LinkedJobRow({ jobId }: { jobId: string }) {
  const navigation = useNavigation();
  const { data: job } = useRecord('jobs', jobId);

  return (
    job && (
      <ListRow
        icon="construct-outline"
        title={job.description}
        subtitle={joinDetails(job.plate, job.vehicleName)}
        onPress={() => navigation.navigate('JobDetail', { jobId })}
      />
    )
  );
}

export function OrderPartyCard({ order }: { order: Order }) {
  const { t } = useTranslation();
  const { viewer, otherParty } = useOrderViewer(order);
  const isDelivery = order.fulfilment === 'delivery';

  return (
    <ListCard>
      <ContactRow name={otherParty.name} phone={otherParty.phone} />
      <ListRow
        icon={isDelivery ? 'bicycle-outline' : 'storefront-outline'}
        tone="neutral"
        title={t(`orders.fulfilments.${order.fulfilment}`)}
        subtitle={isDelivery ? order.buyer.landmark : order.retailer.landmark}
      />
      {order.note !== '' && (
        <ListRow
          icon="chatbox-outline"
          tone="neutral"
          title={t('orders.note')}
          subtitle={order.note}
        />
      )}
      {viewer === 'buyer' && order.jobId && <LinkedJobRow jobId={order.jobId} />}
    </ListCard>
  );
}
