import { useTranslation } from 'react-i18next';
import type { AdapterReadout } from '../../../../domain/obd/scan';
import { splitIntoBatches } from '../../../../domain/splitIntoBatches';
import { AppText } from '../../../components/content/AppText';
import { Stat } from '../../../components/content/Stat';
import { Card } from '../../../components/layout/Card';
import { Column } from '../../../components/layout/Column';
import { Divider } from '../../../components/layout/Divider';
import { Row } from '../../../components/layout/Row';
import { useFormatters } from '../../../hooks/useFormatters';
import { formatSensorValues } from '../formatSensorValues';

const COLUMN_COUNT = 2;

export function FreezeFrameCard({
  freezeFrame,
}: {
  freezeFrame: NonNullable<AdapterReadout['freezeFrame']>;
}) {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const rows = splitIntoBatches(
    formatSensorValues(t, formatters, freezeFrame.values),
    COLUMN_COUNT,
  );

  return (
    <Card>
      <AppText variant="bodyStrong">{t('obd.freezeFrameHint', { code: freezeFrame.code })}</AppText>
      <Divider />
      {rows.map((sensors, rowIndex) => (
        <Row key={rowIndex} align="flex-end">
          {sensors.map(({ label, value }) => (
            <Column key={label} flex={1}>
              <Stat label={label} value={value} />
            </Column>
          ))}
        </Row>
      ))}
    </Card>
  );
}
