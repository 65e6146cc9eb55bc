import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getVehicleName, type Vehicle } from '../../../../domain/vehicles/vehicle';
import { Icon } from '../../../components/content/Icon';
import { IconCircle } from '../../../components/content/IconCircle';
import { PlateBadge } from '../../../components/content/PlateBadge';
import { ListCard } from '../../../components/layout/ListCard';
import { ListRow } from '../../../components/layout/ListRow';
import { Row } from '../../../components/layout/Row';
import { OptionSheet } from '../../../components/overlays/OptionSheet';
import { VEHICLE_ICONS } from '../../../constants/icons';
import { getVehicleOption } from '../../Vehicles/getVehicleOption';

interface RequestVehicleCardProps {
  vehicles: Vehicle[];
  selectedId: string;
  onChange(vehicleId: string): void;
}

/** The vehicle of a service request. With several vehicles, it opens the list of them. */
export function RequestVehicleCard({ vehicles, selectedId, onChange }: RequestVehicleCardProps) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const selectedVehicle = vehicles.find(vehicle => vehicle.id === selectedId);
  const canChange = vehicles.some(vehicle => vehicle.id !== selectedId);

  return (
    <>
      <ListCard>
        <ListRow
          leading={
            <IconCircle icon={VEHICLE_ICONS[selectedVehicle?.type ?? 'car']} tone="gradient" />
          }
          title={selectedVehicle ? getVehicleName(selectedVehicle) : t('finder.chooseVehicle')}
          trailing={canChange && <Icon name="chevron-down" color="muted" />}
          onPress={canChange ? () => setIsOpen(true) : undefined}
        >
          {selectedVehicle && (
            <Row>
              <PlateBadge plate={selectedVehicle.plate} />
            </Row>
          )}
        </ListRow>
      </ListCard>
      {isOpen && (
        <OptionSheet
          title={t('finder.chooseVehicle')}
          options={vehicles.map(getVehicleOption)}
          value={selectedId}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
