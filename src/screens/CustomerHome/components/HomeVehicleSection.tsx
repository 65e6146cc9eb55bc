import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { VehicleOverview } from '../../../../domain/vehicles/buildVehicleOverview';
import { ChipRow } from '../../../components/controls/ChipRow';
import { ShortcutRow } from '../../../components/controls/ShortcutRow';
import { Card } from '../../../components/layout/Card';
import { VEHICLE_ICONS } from '../../../constants/icons';
import { FuelEntrySheet } from '../../Fuel/components/FuelEntrySheet';
import { getFuelEntryKind } from '../../Fuel/getFuelEntryKind';
import { AddVehiclePrompt } from '../../Vehicles/components/AddVehiclePrompt';
import { VehicleSummaryCard } from '../../Vehicles/components/VehicleSummaryCard';
import type { VehicleTab } from '../../Vehicles/VehicleDetailScreen';

/** One vehicle's card and shortcuts. With several vehicles, chips select which. */
export function HomeVehicleSection({ overviews }: { overviews: VehicleOverview[] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const [isAddingFuel, setIsAddingFuel] = useState(false);
  const overview = overviews.find(candidate => candidate.id === selectedId) ?? overviews[0];

  if (!overview) {
    return (
      <Card>
        <AddVehiclePrompt />
      </Card>
    );
  }
  const vehicleId = overview.id;
  const openTab = (tab: VehicleTab) => navigation.navigate('VehicleDetail', { vehicleId, tab });

  return (
    <>
      <VehicleSummaryCard overview={overview} />
      {overviews.length > 1 && (
        <ChipRow<string>
          options={overviews.map(({ vehicle }) => ({
            value: vehicle.id,
            label: vehicle.plate,
            icon: VEHICLE_ICONS[vehicle.type],
          }))}
          value={vehicleId}
          onChange={setSelectedId}
        />
      )}
      <ShortcutRow
        shortcuts={[
          {
            icon: 'construct-outline',
            label: t('vehicles.bookService'),
            onPress: () => navigation.navigate('GarageFinder', { draft: { vehicleId } }),
          },
          {
            icon: overview.fuelLog.isElectric ? 'flash-outline' : 'water-outline',
            label: t(`fuel.${getFuelEntryKind(overview.fuelLog)}.shortcut`),
            onPress: () => setIsAddingFuel(true),
          },
          {
            icon: 'document-lock-outline',
            label: t('vehicles.tabs.documents'),
            onPress: () => openTab('documents'),
          },
          {
            icon: 'pulse-outline',
            label: t('obd.title'),
            onPress: () => navigation.navigate('ObdScan', { vehicleId }),
          },
        ]}
      />
      {isAddingFuel && (
        <FuelEntrySheet overview={overview} onClose={() => setIsAddingFuel(false)} />
      )}
    </>
  );
}
