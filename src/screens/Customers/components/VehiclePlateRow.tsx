import { memo } from 'react';
import type { VehicleType } from '../../../../domain/vehicles/vehicle';
import { AppText } from '../../../components/content/AppText';
import { PlateBadge } from '../../../components/content/PlateBadge';
import { ListRow } from '../../../components/layout/ListRow';
import { Row } from '../../../components/layout/Row';
import { VEHICLE_ICONS } from '../../../constants/icons';

interface VehiclePlateRowProps {
  type: VehicleType;
  name: string;
  plate: string;
  subtitle?: string;
}

export const VehiclePlateRow = memo(function VehiclePlateRowContent({
  type,
  name,
  plate,
  subtitle,
}: VehiclePlateRowProps) {
  return (
    <ListRow icon={VEHICLE_ICONS[type]} title={name}>
      <Row gap="sm" canWrap>
        <PlateBadge plate={plate} />
        {Boolean(subtitle) && (
          <AppText variant="caption" color="muted">
            {subtitle}
          </AppText>
        )}
      </Row>
    </ListRow>
  );
});
