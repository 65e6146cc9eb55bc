import { useTranslation } from 'react-i18next';
import { MONITOR_NAMES } from '../../../../domain/obd/monitorStatus';
import type { AdapterReadout } from '../../../../domain/obd/scan';
import { AppText } from '../../../components/content/AppText';
import { Pill } from '../../../components/content/Pill';
import { ProgressBar } from '../../../components/content/ProgressBar';
import { Card } from '../../../components/layout/Card';
import { Divider } from '../../../components/layout/Divider';
import { Row } from '../../../components/layout/Row';

export function ReadinessCard({ readiness }: Pick<AdapterReadout, 'readiness'>) {
  const { t } = useTranslation();
  const names = MONITOR_NAMES.filter(name => name in readiness);
  const completeNames = names.filter(name => readiness[name]);
  const incompleteNames = names.filter(name => !readiness[name]);
  const summary = t('obd.readinessSummary', {
    completeCount: completeNames.length,
    total: names.length,
  });

  return (
    <Card>
      <AppText variant="subheading">{summary}</AppText>
      <ProgressBar fraction={completeNames.length / names.length} accessibilityLabel={summary} />
      <Row gap="sm" canWrap>
        {completeNames.map(name => (
          <Pill key={name} tone="success" icon="checkmark" label={t(`obd.monitors.${name}`)} />
        ))}
      </Row>
      {incompleteNames.length > 0 && (
        <>
          <Divider />
          <AppText variant="bodyStrong">{t('obd.monitorIncomplete')}</AppText>
          <Row gap="sm" canWrap>
            {incompleteNames.map(name => (
              <Pill
                key={name}
                tone="warning"
                icon="time-outline"
                label={t(`obd.monitors.${name}`)}
              />
            ))}
          </Row>
          <AppText variant="caption" color="muted">
            {t('obd.readinessHint')}
          </AppText>
        </>
      )}
    </Card>
  );
}
