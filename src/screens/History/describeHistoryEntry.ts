import type { TFunction } from 'i18next';
import type { HistoryEntry } from '../../../domain/history/buildVehicleHistory';
import { isOpenJobStatus } from '../../../domain/jobs/jobStatus';
import { joinScanCodes } from '../../../domain/obd/scan';
import type { IconName } from '../../components/content/Icon';
import type { Tone } from '../../constants/theme';
import type { Formatters } from '../../utils/createFormatters';
import { joinDetails } from '../../utils/joinDetails';
import { describeScan } from '../Obd/describeScan';

/** What the History tab and the PDF report show for an entry. */
export interface HistoryDescription {
  icon: IconName;
  tone: Tone;
  title: string;
  providerName: string;
  detail: string;
}

export function describeHistoryEntry(
  t: TFunction,
  { formatFullDate }: Formatters,
  entry: HistoryEntry,
  today: string,
): HistoryDescription {
  switch (entry.kind) {
    case 'job': {
      const { description, businessName, status, workLines } = entry.job;
      return {
        icon: 'construct-outline',
        tone: 'brand',
        title: description,
        providerName: businessName,
        detail: isOpenJobStatus(status)
          ? t('history.openJob')
          : workLines.map(line => line.description).join('; '),
      };
    }
    case 'inspection':
      return {
        icon: 'clipboard-outline',
        tone: 'info',
        title: t('history.inspection'),
        providerName: entry.job.businessName,
        detail: t('history.inspectionResult', entry.summary),
      };
    case 'warranty': {
      const isActive = entry.endsOn >= today;
      return {
        icon: 'ribbon-outline',
        tone: isActive ? 'success' : 'neutral',
        title: t(isActive ? 'history.warrantyActive' : 'history.warrantyEnded', {
          date: formatFullDate(entry.endsOn),
        }),
        providerName: entry.job.businessName,
        detail: entry.job.description,
      };
    }
    case 'scan': {
      const { scan } = entry;
      const { title, tone } = describeScan(t, scan);
      return {
        icon: 'pulse-outline',
        tone,
        title: joinDetails(t('obd.title'), title),
        providerName: 'jobId' in scan ? scan.businessName : '',
        detail: joinDetails(joinScanCodes(scan), !scan.readout && t('obd.statuses.manual')),
      };
    }
    case 'service_record':
      return {
        icon: 'create-outline',
        tone: 'violet',
        title: entry.record.description,
        providerName: entry.record.providerName ?? '',
        detail: t('history.enteredByOwner'),
      };
  }
}
