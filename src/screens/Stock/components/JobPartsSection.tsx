import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { Job } from '../../../../domain/jobs/job';
import { isOpenJobStatus } from '../../../../domain/jobs/jobStatus';
import { isOpenOrderStatus } from '../../../../domain/orders/orderStatus';
import { sumOrderedQtyBySku } from '../../../../domain/orders/sumOrderedQtyBySku';
import { loadJobPartNeeds } from '../../../../domain/stock/jobPartNeeds';
import { normalizeSku } from '../../../../domain/stock/part';
import { ListCard } from '../../../components/layout/ListCard';
import { ListRow } from '../../../components/layout/ListRow';
import { useJobViewer } from '../../../hooks/useJobViewer';
import { useLocalQuery, useRecords } from '../../../hooks/useRecords';
import { joinDetails } from '../../../utils/joinDetails';
import { ShortfallBanner } from './ShortfallBanner';

/** Opens the marketplace for approved part lines that name no part in stock. */
function UnstockedPartsCard({ job }: { job: Job }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const names = job.workLines
    .filter(line => line.kind === 'part' && !line.partId)
    .map(line => line.description);

  return (
    names.length > 0 && (
      <ListCard>
        <ListRow
          icon="storefront-outline"
          title={t('stock.buyForJob')}
          subtitle={joinDetails(...names)}
          onPress={() =>
            navigation.navigate('Marketplace', { jobId: job.id, searchText: names[0] })
          }
        />
      </ListCard>
    )
  );
}

/** The parts that an open job lacks, unless its open orders cover them. */
export function JobPartsSection({ job }: { job: Job }) {
  const isOwner = useJobViewer(job) === 'owner';
  const { data: orders = [] } = useRecords('orders', { where: { jobId: job.id } });
  const { data: needs = [] } = useLocalQuery(
    ['jobPartNeeds', job.id, job.workLines],
    ['parts'],
    database => loadJobPartNeeds(database, job),
  );
  const orderedQtyBySku = sumOrderedQtyBySku(
    orders.filter(order => isOpenOrderStatus(order.status)),
  );
  const unorderedNeeds = needs.filter(
    ({ part, shortfallQty }) => shortfallQty > (orderedQtyBySku.get(normalizeSku(part.sku)) ?? 0),
  );
  const isWorkPending = job.status === 'approved' || job.status === 'in_progress';

  return (
    <>
      {isOpenJobStatus(job.status) &&
        unorderedNeeds.map(need => <ShortfallBanner key={need.part.id} job={job} need={need} />)}
      {isOwner && isWorkPending && <UnstockedPartsCard job={job} />}
    </>
  );
}
