import type { CustomerVehicle } from '../../../../domain/customers/customerVehicle';
import { formatPhone } from '../../../../domain/input/phoneNumber';
import { getVehicleName } from '../../../../domain/vehicles/vehicle';
import { PlateBadge } from '../../../components/content/PlateBadge';
import { ListRow } from '../../../components/layout/ListRow';
import { joinDetails } from '../../../utils/joinDetails';
import { preventWrapping } from '../../../utils/preventWrapping';

interface CustomerVehicleRowProps {
  entry: CustomerVehicle;
  onPress(): void;
}

export function CustomerVehicleRow({
  entry: { customer, vehicle },
  onPress,
}: CustomerVehicleRowProps) {
  const phoneText = preventWrapping(formatPhone(customer.phone ?? ''));

  return (
    <ListRow
      title={customer.name}
      subtitle={joinDetails(getVehicleName(vehicle), phoneText)}
      trailing={<PlateBadge plate={vehicle.plate} />}
      onPress={onPress}
    />
  );
}
