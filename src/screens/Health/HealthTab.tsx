import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/feedback/Banner';
import { Column } from '../../components/layout/Column';
import { ListCard } from '../../components/layout/ListCard';
import { ListRow } from '../../components/layout/ListRow';
import { VirtualList } from '../../components/layout/VirtualList';
import { useSyncRefresh } from '../../hooks/useSyncRefresh';
import { ServiceRecordSheet } from '../History/components/ServiceRecordSheet';
import { VehicleScanRow } from '../Obd/components/VehicleScanRow';
import type { VehicleTabProps } from '../Vehicles/VehicleDetailScreen';
import { HealthAlertCard } from './components/HealthAlertCard';
import { OdometerSheet } from './components/OdometerSheet';
import { ReminderPermissionBanner } from './components/ReminderPermissionBanner';
import { ServiceIntervalSheet } from './components/ServiceIntervalSheet';
import { ServiceStatusCard } from './components/ServiceStatusCard';

export function HealthTab({ overview }: VehicleTabProps) {
  const { vehicle } = overview;
  const { t } = useTranslation();
  const refreshRecords = useSyncRefresh();
  const [openSheet, setOpenSheet] = useState<'odometer' | 'interval' | 'service' | null>(null);
  const sheetProps = { overview, onClose: () => setOpenSheet(null) };
  const hasServiceAlert = overview.alerts.some(alert => alert.kind === 'service_due');
  const serviceCard = <ServiceStatusCard overview={overview} />;

  const footer = (
    <Column gap="md">
      {!hasServiceAlert && serviceCard}
      <ListCard>
        <VehicleScanRow overview={overview} />
        <ListRow
          icon="speedometer-outline"
          title={t('health.updateOdometer')}
          subtitle={t('vehicles.lastReading', { odometerKm: overview.odometerKm })}
          onPress={() => setOpenSheet('odometer')}
        />
        <ListRow
          icon="repeat-outline"
          title={t('health.interval')}
          subtitle={t('health.intervalValue', {
            distanceKm: vehicle.serviceIntervalKm,
            count: vehicle.serviceIntervalMonths,
          })}
          onPress={() => setOpenSheet('interval')}
        />
        <ListRow
          icon="checkmark-done-outline"
          title={t('history.addService')}
          subtitle={t('health.recordServiceHint')}
          onPress={() => setOpenSheet('service')}
        />
      </ListCard>
      <ReminderPermissionBanner />
    </Column>
  );

  return (
    <>
      <VirtualList
        items={overview.alerts}
        onRefresh={refreshRecords}
        renderItem={alert =>
          alert.kind === 'service_due' ? serviceCard : <HealthAlertCard alert={alert} />
        }
        emptyState={
          <Banner
            tone="success"
            icon="checkmark-circle-outline"
            title={t('health.emptyTitle')}
            message={t('health.emptyMessage')}
          />
        }
        footer={footer}
      />
      {openSheet === 'odometer' && <OdometerSheet {...sheetProps} />}
      {openSheet === 'interval' && <ServiceIntervalSheet {...sheetProps} />}
      {openSheet === 'service' && <ServiceRecordSheet {...sheetProps} />}
    </>
  );
}
