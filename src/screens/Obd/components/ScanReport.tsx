import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScannedCode, ScanResult } from '../../../../domain/obd/scan';
import { CardHeading } from '../../../components/content/CardHeading';
import { StatTile } from '../../../components/content/StatTile';
import { Card } from '../../../components/layout/Card';
import { Row } from '../../../components/layout/Row';
import { useFormatters } from '../../../hooks/useFormatters';
import { findCodeMeaning } from '../../../services/obd/codes/findCodeMeaning';
import { sortDescending } from '../../../utils/sortDescending';
import { describeScan } from '../describeScan';
import { formatSensorValues } from '../formatSensorValues';
import { ReadoutDetails } from './ReadoutDetails';
import { TroubleCodeCard } from './TroubleCodeCard';

interface ScanReportProps {
  result: ScanResult;
  renderCodeAction(code: ScannedCode): ReactNode;
  /** Shown after the codes. */
  children?: ReactNode;
}

function isUrgentCode({ code }: ScannedCode): boolean {
  return findCodeMeaning(code, 'en')?.advice === 'stop';
}

export function ScanReport({ result, renderCodeAction, children }: ScanReportProps) {
  const { codes, readout } = result;
  const { t } = useTranslation();
  const formatters = useFormatters();
  const { title, tone } = describeScan(t, result);
  const urgentFirstCodes = sortDescending(codes, code => Number(isUrgentCode(code)));
  const hasUrgentCode = codes.some(isUrgentCode);
  const liveValues = formatSensorValues(t, formatters, readout?.liveValues ?? {});

  return (
    <>
      <Card>
        <CardHeading
          size="large"
          tone={hasUrgentCode ? 'danger' : tone}
          icon={tone === 'success' ? 'checkmark-circle' : 'warning'}
          title={title}
          subtitle={
            readout ? t(readout.isLampOn ? 'obd.lampOn' : 'obd.lampOff') : t('obd.manualOnly')
          }
        />
        {liveValues.length > 0 && (
          <Row gap="sm" align="stretch" canWrap>
            {liveValues.map(({ label, value }) => (
              <StatTile key={label} label={label} value={value} />
            ))}
          </Row>
        )}
      </Card>
      {urgentFirstCodes.map(code => (
        <TroubleCodeCard key={code.code} scannedCode={code}>
          {renderCodeAction(code)}
        </TroubleCodeCard>
      ))}
      {children}
      {readout && <ReadoutDetails readout={readout} />}
    </>
  );
}
