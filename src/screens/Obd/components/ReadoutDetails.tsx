import { useTranslation } from 'react-i18next';
import type { AdapterReadout } from '../../../../domain/obd/scan';
import { AppText } from '../../../components/content/AppText';
import { Stat } from '../../../components/content/Stat';
import { Card } from '../../../components/layout/Card';
import { SectionTitle } from '../../../components/layout/SectionTitle';
import { FreezeFrameCard } from './FreezeFrameCard';
import { ReadinessCard } from './ReadinessCard';

export function ReadoutDetails({ readout }: { readout: AdapterReadout }) {
  const { freezeFrame, readiness, vin } = readout;
  const { t } = useTranslation();

  return (
    <>
      {freezeFrame && (
        <>
          <SectionTitle title={t('obd.freezeFrame')} />
          <FreezeFrameCard freezeFrame={freezeFrame} />
        </>
      )}
      {Object.keys(readiness).length > 0 && (
        <>
          <SectionTitle title={t('obd.readiness')} />
          <ReadinessCard readiness={readiness} />
        </>
      )}
      {vin && (
        <Card>
          <Stat label={t('obd.reportedVin')} value={vin} />
        </Card>
      )}
      <AppText variant="caption" color="muted" align="center">
        {t('obd.coverageNote')}
      </AppText>
    </>
  );
}
