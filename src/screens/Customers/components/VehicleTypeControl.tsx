import { useTranslation } from 'react-i18next';
import { VEHICLE_TYPES, type VehicleType } from '../../../../domain/vehicles/vehicle';
import type { SingleSelectProps } from '../../../components/controls/Option';
import { SegmentedControl } from '../../../components/controls/SegmentedControl';

export function VehicleTypeControl({
  value,
  onChange,
}: Omit<SingleSelectProps<VehicleType>, 'options'>) {
  const { t } = useTranslation();
  const options = VEHICLE_TYPES.map(type => ({ value: type, label: t(`vehicles.types.${type}`) }));
  return <SegmentedControl options={options} value={value} onChange={onChange} />;
}
