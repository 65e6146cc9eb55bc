import type { VehicleType } from '../../../../domain/vehicles/vehicle';
import { PlateBadge } from '../../../components/content/PlateBadge';
import { ListRow } from '../../../components/layout/ListRow';
import { VEHICLE_ICONS } from '../../../constants/icons';

interface VehiclePlateRowProps {
  type: VehicleType;
  name: string;
  plate: string;
  subtitle?: string;
}

export function VehiclePlateRow({ type, name, plate, subtitle }: VehiclePlateRowProps) {
  return (
    <ListRow
      icon={VEHICLE_ICONS[type]}
      title={name}
      subtitle={subtitle}
      trailing={<PlateBadge plate={plate} />}
    />
  );
}
