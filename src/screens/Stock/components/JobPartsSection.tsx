import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { Job } from '../../../../domain/jobs/job';
import { isOpenJobStatus } from '../../../../domain/jobs/jobStatus';
import { ListCard } from '../../../components/layout/ListCard';
import { ListRow } from '../../../components/layout/ListRow';
import { useJobViewer } from '../../../hooks/useJobViewer';
import { joinDetails } from '../../../utils/joinDetails';
import { useJobPartSupply } from '../hooks/useJobPartSupply';
import { DeliveredPartBanner } from './DeliveredPartBanner';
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

/** What an open job still needs from stock or from a shop. */
export function JobPartsSection({ job }: { job: Job }) {
  const isOwner = useJobViewer(job) === 'owner';
  const { data: supply } = useJobPartSupply(job);

  if (!supply || !isOpenJobStatus(job.status)) {
    return null;
  }
  return (
    <>
      {supply.unsuppliedLines.length > 0 &&
        supply.unusedParts.map(part => (
          <DeliveredPartBanner
            key={part.id}
            jobId={job.id}
            part={part}
            lines={supply.unsuppliedLines}
          />
        ))}
      {supply.unorderedNeeds.map(need => (
        <ShortfallBanner key={need.part.id} job={job} need={need} />
      ))}
      {isOwner && job.status !== 'ready' && supply.unusedParts.length === 0 && (
        <UnstockedPartsCard job={job} />
      )}
    </>
  );
}
