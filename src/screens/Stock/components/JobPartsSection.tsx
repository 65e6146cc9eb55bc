import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Job } from '../../../../domain/jobs/job';
import { isOpenJobStatus } from '../../../../domain/jobs/jobStatus';
import { getLastOrderEventTime } from '../../../../domain/orders/order';
import { loadJobPartNeeds, type PartNeed } from '../../../../domain/stock/jobPartNeeds';
import { Button } from '../../../components/controls/Button';
import { Banner } from '../../../components/feedback/Banner';
import { FieldRow } from '../../../components/forms/FieldRow';
import { SectionTitle } from '../../../components/layout/SectionTitle';
import { useJobViewer } from '../../../hooks/useJobViewer';
import { useLocalQuery, useRecords } from '../../../hooks/useRecords';
import { sortDescending } from '../../../utils/sortDescending';
import { OrderCard } from '../../Orders/components/OrderCard';
import { StockAdjustmentSheet } from './StockAdjustmentSheet';

function ShortfallBanner({ job, need }: { job: Job; need: PartNeed }) {
  const { part, requiredQty, shortfallQty } = need;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canOrder = useJobViewer(job) === 'owner';
  const [isReceiving, setIsReceiving] = useState(false);

  return (
    <Banner
      tone="warning"
      icon="cube-outline"
      title={part.name}
      message={t('stock.jobShortfall', { requiredQty, shortfallQty, availableQty: part.qty })}
    >
      <FieldRow>
        <Button
          variant="secondary"
          label={t('stock.receive')}
          onPress={() => setIsReceiving(true)}
        />
        {canOrder && (
          <Button
            variant="secondary"
            label={t('stock.order')}
            onPress={() =>
              navigation.navigate('Reorder', { businessId: job.businessId, jobId: job.id })
            }
          />
        )}
      </FieldRow>
      {isReceiving && (
        <StockAdjustmentSheet
          part={part}
          initialKind="received"
          initialQty={shortfallQty}
          onClose={() => setIsReceiving(false)}
        />
      )}
    </Banner>
  );
}

/** The parts that an open job is short of, and the orders that are tied to the job. */
export function JobPartsSection({ job }: { job: Job }) {
  const { t } = useTranslation();
  const { data: orders = [] } = useRecords('orders', { where: { jobId: job.id } });
  const { data: needs = [] } = useLocalQuery(
    ['jobPartNeeds', job.id, job.workLines],
    ['parts'],
    database => loadJobPartNeeds(database, job),
  );
  const shortfalls = isOpenJobStatus(job.status) ? needs.filter(need => need.shortfallQty > 0) : [];

  return (
    <>
      {shortfalls.map(need => (
        <ShortfallBanner key={need.part.id} job={job} need={need} />
      ))}
      {orders.length > 0 && <SectionTitle title={t('orders.partsOrders')} />}
      {sortDescending(orders, getLastOrderEventTime).map(order => (
        <OrderCard key={order.id} order={order} />
      ))}
    </>
  );
}
