import { getVehicleName, type Vehicle } from '../../../domain/vehicles/vehicle';
import type { Option } from '../../components/controls/Option';
import { VEHICLE_ICONS } from '../../constants/icons';

export function getVehicleOption(vehicle: Vehicle): Option<string> {
  return {
    value: vehicle.id,
    label: getVehicleName(vehicle),
    description: vehicle.plate,
    icon: VEHICLE_ICONS[vehicle.type],
  };
}
