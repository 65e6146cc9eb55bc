import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/content/AppText';
import { Pill } from '../../../components/content/Pill';
import { ProgressBar } from '../../../components/content/ProgressBar';
import { Button } from '../../../components/controls/Button';
import { Card } from '../../../components/layout/Card';
import { Column } from '../../../components/layout/Column';
import { Row } from '../../../components/layout/Row';
import type { VehicleTabProps } from '../../Vehicles/VehicleDetailScreen';
import { EXPIRY_STATUS_TONES } from '../expiryStatusTones';
import { NextServiceStat } from './NextServiceStat';

export function ServiceStatusCard({ overview: { service, vehicle } }: VehicleTabProps) {
  const { status } = service;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const draft = { vehicleId: vehicle.id, description: t('finder.commonProblems.service') };

  return (
    <Card>
      <Row gap="xs" justify="space-between" canWrap>
        <NextServiceStat service={service} size="title" />
        {status !== 'overdue' && (
          <Pill tone={EXPIRY_STATUS_TONES[status]} label={t(`health.statuses.${status}`)} />
        )}
      </Row>
      <ProgressBar
        isWarning={status !== 'valid'}
        fraction={service.usedFraction}
        accessibilityLabel={t('health.intervalUsed')}
      />
      <Column gap="xs">
        <AppText>{t('health.dueAt', { odometerKm: service.dueKm, date: service.dueDate })}</AppText>
        <AppText variant="caption" color="muted">
          {service.lastServiceDate
            ? t('health.lastService', { date: service.lastServiceDate })
            : t('health.noServiceYet', { date: vehicle.createdAt })}
        </AppText>
      </Column>
      {status !== 'valid' && (
        <Button
          label={t('vehicles.bookService')}
          onPress={() => navigation.navigate('GarageFinder', { draft })}
        />
      )}
    </Card>
  );
}
