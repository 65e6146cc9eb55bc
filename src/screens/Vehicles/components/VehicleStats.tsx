import { useTranslation } from 'react-i18next';
import {
  findExpiringDocuments,
  getExpiryStatus,
  type ExpiryStatus,
} from '../../../../domain/documents/documentStatus';
import type { FuelLog } from '../../../../domain/fuel/buildFuelSeries';
import { getAverageFuelRate } from '../../../../domain/fuel/getAverageFuelRate';
import type { ServiceStatus } from '../../../../domain/health/calculateServiceStatus';
import { Stat } from '../../../components/content/Stat';
import { Row } from '../../../components/layout/Row';
import type { ContentColor } from '../../../components/theme/ThemeContext';
import { useFormatters } from '../../../hooks/useFormatters';
import { describeRemainingValidity, getDocumentName } from '../../../utils/describeDocument';
import { getFuelEntryKind } from '../../Fuel/getFuelEntryKind';
import { useFuelMetric } from '../../Fuel/hooks/useFuelMetric';
import { EXPIRY_STATUS_TONES } from '../../Health/expiryStatusTones';
import type { VehicleTabProps } from '../VehicleDetailScreen';

function getStatColor(status: ExpiryStatus): ContentColor {
  return status === 'valid' ? 'text' : EXPIRY_STATUS_TONES[status];
}

function ServiceStat({ service }: { service: ServiceStatus }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const dueText =
    service.nearestLimit === 'distance'
      ? t('health.inDistance', { distanceKm: service.remainingKm })
      : formatDate(service.dueDate);

  return (
    <Stat
      label={t('health.nextService')}
      value={service.status === 'overdue' ? t('health.statuses.overdue') : dueText}
      color={getStatColor(service.status)}
    />
  );
}

function FuelStat({ log }: { log: FuelLog }) {
  const { t } = useTranslation();
  const { formatRate, unit } = useFuelMetric(log);
  const average = getAverageFuelRate(log);

  if (!average) {
    return null;
  }
  return (
    <Stat
      label={t(average.isEstimate ? 'fuel.estimatedUse' : `fuel.${getFuelEntryKind(log)}.rate`)}
      value={`${formatRate(average.value)} ${unit}`}
    />
  );
}

/** The next service, the average fuel use and the document that expires first. */
export function VehicleStats({ overview }: VehicleTabProps) {
  const { t } = useTranslation();
  const [document] = findExpiringDocuments(overview.documents);

  return (
    <Row gap="sm" align="flex-start" justify="space-between" canWrap>
      <ServiceStat service={overview.service} />
      <FuelStat log={overview.fuelLog} />
      {document && (
        <Stat
          label={getDocumentName(t, document)}
          value={describeRemainingValidity(t, document.expiresOn, overview.today)}
          color={getStatColor(getExpiryStatus(document.expiresOn, overview.today))}
        />
      )}
    </Row>
  );
}
