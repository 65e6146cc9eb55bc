import { useTranslation } from 'react-i18next';
import { MONITOR_NAMES } from '../../../../domain/obd/monitorStatus';
import type { AdapterReadout } from '../../../../domain/obd/scan';
import { AmountRow } from '../../../components/content/AmountRow';
import { AppText } from '../../../components/content/AppText';
import { Pill } from '../../../components/content/Pill';
import { Card } from '../../../components/layout/Card';
import { Column } from '../../../components/layout/Column';
import { ListCard } from '../../../components/layout/ListCard';
import { ListRow } from '../../../components/layout/ListRow';
import { Row } from '../../../components/layout/Row';
import { SectionTitle } from '../../../components/layout/SectionTitle';
import { useFormatters } from '../../../hooks/useFormatters';
import { formatSensorValues } from '../formatSensorValues';

export function ReadoutDetails({ readout }: { readout: AdapterReadout }) {
  const { freezeFrame, readiness, vin } = readout;
  const { t } = useTranslation();
  const formatters = useFormatters();
  const monitorNames = MONITOR_NAMES.filter(name => name in readiness);

  return (
    <>
      {freezeFrame && (
        <>
          <SectionTitle title={t('obd.freezeFrame')} />
          <Card>
            <AppText variant="bodyStrong">
              {t('obd.freezeFrameHint', { code: freezeFrame.code })}
            </AppText>
            {formatSensorValues(t, formatters, freezeFrame.values).map(({ label, value }) => (
              <AmountRow key={label} label={label} value={value} />
            ))}
          </Card>
        </>
      )}
      {monitorNames.length > 0 && (
        <>
          <SectionTitle title={t('obd.readiness')} />
          <Card>
            {monitorNames.map(name => (
              <Row key={name}>
                <Column flex={1}>
                  <AppText>{t(`obd.monitors.${name}`)}</AppText>
                </Column>
                <Pill
                  tone={readiness[name] ? 'success' : 'warning'}
                  label={t(readiness[name] ? 'obd.monitorComplete' : 'obd.monitorIncomplete')}
                />
              </Row>
            ))}
            {monitorNames.some(name => !readiness[name]) && (
              <AppText variant="caption" color="muted">
                {t('obd.readinessHint')}
              </AppText>
            )}
          </Card>
        </>
      )}
      {vin && (
        <ListCard>
          <ListRow
            icon="barcode-outline"
            tone="neutral"
            title={vin}
            subtitle={t('obd.reportedVin')}
          />
        </ListCard>
      )}
      <AppText variant="caption" color="muted" align="center">
        {t('obd.coverageNote')}
      </AppText>
    </>
  );
}
