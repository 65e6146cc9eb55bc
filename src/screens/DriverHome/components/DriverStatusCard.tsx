import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getVehicleName } from '../../../../domain/vehicles/vehicle';
import { SwitchRow } from '../../../components/controls/SwitchRow';
import { Banner } from '../../../components/feedback/Banner';
import { ErrorBanner } from '../../../components/feedback/ErrorBanner';
import { Skeleton } from '../../../components/feedback/Skeleton';
import { ListCard } from '../../../components/layout/ListCard';
import { OptionSheet } from '../../../components/overlays/OptionSheet';
import type { RunAction } from '../../../hooks/useAction';
import { useCurrentPosition } from '../../../hooks/useCurrentPosition';
import { useDriverTracker } from '../../../hooks/useDriverTracker';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useObservable } from '../../../hooks/useObservable';
import { useRecords } from '../../../hooks/useRecords';
import { usePlatform } from '../../../hooks/useServices';
import { joinDetails } from '../../../utils/joinDetails';
import { PermissionBanner } from '../../Common/PermissionBanner';
import { getVehicleOption } from '../../Vehicles/getVehicleOption';
import { useHasOpenOffer } from '../hooks/useHasOpenOffer';
import { TodayEarningsRow } from './TodayEarningsRow';

/** The online toggle, what prevents going online, and today's earnings. */
export function DriverStatusCard({ runAction }: { runAction: RunAction }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { permissions } = usePlatform();
  const tracker = useDriverTracker();
  const hasNetwork = useIsOnline();
  const { requestPosition, failure } = useCurrentPosition();
  const { data: vehicles = [], isPending } = useRecords('vehicles');
  const onlineVehicleId = useObservable(tracker.onlineVehicleId);
  const onlineVehicle = vehicles.find(vehicle => vehicle.id === onlineVehicleId);
  const hasPosition = useObservable(tracker.position) !== null;
  const isPositionMissing = onlineVehicle ? !hasPosition : failure === 'unavailable';
  const hasOpenOffer = useHasOpenOffer();
  const [step, setStep] = useState<'idle' | 'selectingVehicle' | 'connecting'>('idle');

  async function goOnline(vehicleId: string) {
    setStep('connecting');
    await runAction(async () => {
      const position = await requestPosition();
      if (position) {
        // Offers still appear on Home when notifications are denied.
        await permissions.requestPermission('notifications');
        await tracker.goOnline(vehicleId, position);
      }
    });
    setStep('idle');
  }

  function changeStatus(isOn: boolean) {
    const [vehicle, ...otherVehicles] = vehicles;
    if (!isOn) {
      tracker.goOffline();
    } else if (!vehicle) {
      navigation.navigate('VehicleForm');
    } else if (otherVehicles.length > 0) {
      setStep('selectingVehicle');
    } else if (step === 'idle') {
      goOnline(vehicle.id);
    }
  }

  function getSubtitle(): string {
    if (!hasNetwork) {
      return t('delivery.noNetwork');
    }
    if (onlineVehicle) {
      return joinDetails(onlineVehicle.plate, getVehicleName(onlineVehicle));
    }
    return t(step === 'connecting' ? 'delivery.connecting' : 'delivery.offlineHint');
  }

  // The toggle needs the vehicles, so a tap before they load would be lost.
  if (isPending) {
    return <Skeleton shape="rows" count={2} />;
  }
  return (
    <>
      <ListCard>
        <SwitchRow
          icon="radio-outline"
          tone={onlineVehicle ? 'success' : 'neutral'}
          title={t(onlineVehicle ? 'delivery.online' : 'delivery.offline')}
          subtitle={getSubtitle()}
          isOn={Boolean(onlineVehicle)}
          onChange={changeStatus}
        />
        {/* An offer's buttons need this room to stay on a small screen. */}
        {!hasOpenOffer && <TodayEarningsRow />}
      </ListCard>
      {vehicles.length === 0 && (
        <Banner
          tone="warning"
          icon="bicycle-outline"
          message={t('delivery.vehicleRequired')}
          action={{ label: t('vehicles.add'), onPress: () => navigation.navigate('VehicleForm') }}
        />
      )}
      {failure === 'denied' && <PermissionBanner message={t('delivery.locationRequired')} />}
      {isPositionMissing && <ErrorBanner message={t('common.locationUnavailable')} />}
      {step === 'selectingVehicle' && (
        <OptionSheet
          title={t('delivery.chooseVehicle')}
          options={vehicles.map(getVehicleOption)}
          value={onlineVehicleId}
          onChange={goOnline}
          onClose={() => setStep('idle')}
        />
      )}
    </>
  );
}
