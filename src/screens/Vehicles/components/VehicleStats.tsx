import { useTranslation } from 'react-i18next';
import {
  findExpiringDocuments,
  getExpiryStatus,
} from '../../../../domain/documents/documentStatus';
import type { FuelLog } from '../../../../domain/fuel/buildFuelSeries';
import { getAverageFuelRate } from '../../../../domain/fuel/getAverageFuelRate';
import { Stat } from '../../../components/content/Stat';
import { Row } from '../../../components/layout/Row';
import { describeRemainingValidity, getDocumentName } from '../../../utils/describeDocument';
import { getFuelEntryKind } from '../../Fuel/getFuelEntryKind';
import { useFuelMetric } from '../../Fuel/hooks/useFuelMetric';
import { NextServiceStat } from '../../Health/components/NextServiceStat';
import { getExpiryTextColor } from '../../Health/expiryStatusTones';
import type { VehicleTabProps } from '../VehicleDetailScreen';

const MISSING_VALUE = '–';

function FuelStat({ log }: { log: FuelLog }) {
  const { t } = useTranslation();
  const { formatRate, unit } = useFuelMetric(log);
  const average = getAverageFuelRate(log);

  return (
    <Stat
      label={t(average?.isEstimate ? 'fuel.estimatedUse' : `fuel.${getFuelEntryKind(log)}.rate`)}
      value={average ? `${formatRate(average.value)} ${unit}` : MISSING_VALUE}
      color={average ? 'text' : 'muted'}
    />
  );
}

function DocumentStat({ overview: { documents, today } }: VehicleTabProps) {
  const { t } = useTranslation();
  const [document] = findExpiringDocuments(documents);

  if (!document) {
    return <Stat label={t('documents.types.insurance')} value={MISSING_VALUE} color="muted" />;
  }
  return (
    <Stat
      label={getDocumentName(t, document)}
      value={describeRemainingValidity(t, document.expiresOn, today)}
      color={getExpiryTextColor(getExpiryStatus(document.expiresOn, today))}
    />
  );
}

/** The next service, the average fuel use and the document that expires first. */
export function VehicleStats({ overview }: VehicleTabProps) {
  return (
    <Row gap="sm" align="flex-start" justify="space-between" canWrap>
      <NextServiceStat service={overview.service} />
      <FuelStat log={overview.fuelLog} />
      <DocumentStat overview={overview} />
    </Row>
  );
}
