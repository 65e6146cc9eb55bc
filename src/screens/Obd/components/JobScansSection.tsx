import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { Job } from '../../../../domain/jobs/job';
import { isOpenJobStatus } from '../../../../domain/jobs/jobStatus';
import { joinScanCodes } from '../../../../domain/obd/scan';
import { ListCard } from '../../../components/layout/ListCard';
import { ListRow } from '../../../components/layout/ListRow';
import { SectionTitle } from '../../../components/layout/SectionTitle';
import { useFormatters } from '../../../hooks/useFormatters';
import { useJobViewer } from '../../../hooks/useJobViewer';
import { useRecords } from '../../../hooks/useRecords';
import { joinDetails } from '../../../utils/joinDetails';
import { sortDescending } from '../../../utils/sortDescending';
import { PendingSyncLabel } from '../../Common/PendingSyncLabel';
import { describeScan } from '../describeScan';

export function JobScansSection({ job }: { job: Job }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatElapsedTime } = useFormatters();
  const canScan = useJobViewer(job) !== 'customer' && isOpenJobStatus(job.status);
  const { data: scans = [] } = useRecords('garageScans', { where: { jobId: job.id } });
  if (!canScan && scans.length === 0) {
    return null;
  }

  return (
    <>
      <SectionTitle title={t('obd.diagnostics')} />
      <ListCard>
        {sortDescending(scans, scan => scan.at).map(scan => (
          <ListRow
            key={scan.id}
            icon="pulse-outline"
            {...describeScan(t, scan)}
            subtitle={joinDetails(joinScanCodes(scan), formatElapsedTime(scan.at))}
            onPress={() => navigation.navigate('ScanDetail', { scanId: scan.id })}
          >
            <PendingSyncLabel recordId={scan.id} />
          </ListRow>
        ))}
        {canScan && (
          <ListRow
            icon="bluetooth"
            title={t('obd.title')}
            subtitle={t('obd.scanHint')}
            onPress={() => navigation.navigate('ObdScan', { jobId: job.id })}
          />
        )}
      </ListCard>
    </>
  );
}
