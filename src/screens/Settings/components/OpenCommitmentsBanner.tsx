import { useTranslation } from 'react-i18next';
import { COLLECTION_NAMES } from '../../../../domain/registry/collections';
import { Banner } from '../../../components/feedback/Banner';
import { useLocalQuery } from '../../../hooks/useRecords';
import { loadOpenCommitments } from '../../../services/account/loadOpenCommitments';

export function OpenCommitmentsBanner() {
  const { t } = useTranslation();
  const { data } = useLocalQuery(['openCommitments'], COLLECTION_NAMES, loadOpenCommitments);
  const lines = [
    data?.jobCount && t('account.deletion.openJobs', data),
    data?.orderCount && t('account.deletion.openOrders', data),
    data?.tripCount && t('account.deletion.openTrips', data),
    data?.unpaidAmount && t('account.deletion.unpaidAmount', data),
  ].filter(Boolean);

  return (
    lines.length > 0 && (
      <Banner
        tone="warning"
        icon="warning-outline"
        title={t('account.deletion.stillOpen')}
        message={[...lines, t('account.deletion.openWorkOutcome')].join('\n')}
      />
    )
  );
}
