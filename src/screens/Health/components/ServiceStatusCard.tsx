import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/content/AppText';
import { Pill } from '../../../components/content/Pill';
import { ProgressBar } from '../../../components/content/ProgressBar';
import { Card } from '../../../components/layout/Card';
import { Column } from '../../../components/layout/Column';
import { Row } from '../../../components/layout/Row';
import type { VehicleTabProps } from '../../Vehicles/VehicleDetailScreen';
import { EXPIRY_STATUS_TONES } from '../expiryStatusTones';

export function ServiceStatusCard({ overview: { service, vehicle } }: VehicleTabProps) {
  const { t } = useTranslation();
  const dueText = t('health.dueAt', { odometerKm: service.dueKm, date: service.dueDate });

  return (
    <Card>
      <Row justify="space-between">
        <AppText variant="subheading">{t('health.nextService')}</AppText>
        <Pill
          tone={EXPIRY_STATUS_TONES[service.status]}
          label={t(`health.statuses.${service.status}`)}
        />
      </Row>
      {service.status !== 'overdue' && (
        <ProgressBar
          isWarning={EXPIRY_STATUS_TONES[service.status] === 'warning'}
          fraction={1 - service.usedFraction}
          accessibilityLabel={t('health.intervalRemaining')}
        />
      )}
      <Column gap="xs">
        <AppText>{dueText}</AppText>
        <AppText variant="caption" color="muted">
          {service.lastServiceDate
            ? t('health.lastService', { date: service.lastServiceDate })
            : t('health.noServiceYet', { date: vehicle.createdAt })}
        </AppText>
      </Column>
    </Card>
  );
}
