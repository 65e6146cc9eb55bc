import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import type { VehicleOverview } from '../../../../domain/vehicles/buildVehicleOverview';
import { getVehicleName } from '../../../../domain/vehicles/vehicle';
import { AppText } from '../../../components/content/AppText';
import { Icon } from '../../../components/content/Icon';
import { IconCircle } from '../../../components/content/IconCircle';
import { PlateBadge } from '../../../components/content/PlateBadge';
import { Card } from '../../../components/layout/Card';
import { Column } from '../../../components/layout/Column';
import { Divider } from '../../../components/layout/Divider';
import { Row } from '../../../components/layout/Row';
import { VEHICLE_ICONS } from '../../../constants/icons';
import { radius } from '../../../constants/theme';
import { useFormatters } from '../../../hooks/useFormatters';
import { joinDetails } from '../../../utils/joinDetails';
import { PendingSyncLabel } from '../../Common/PendingSyncLabel';
import { StoredPhoto } from '../../Common/photos/StoredPhoto';
import { VehicleStats } from './VehicleStats';

export function VehicleSummaryCard({ overview }: { overview: VehicleOverview }) {
  const { vehicle } = overview;
  const navigation = useNavigation();
  const { formatDistance } = useFormatters();

  return (
    <Card onPress={() => navigation.navigate('VehicleDetail', { vehicleId: vehicle.id })}>
      <Row>
        {vehicle.photoId ? (
          <View style={styles.photo}>
            <StoredPhoto fileId={vehicle.photoId} />
          </View>
        ) : (
          <IconCircle icon={VEHICLE_ICONS[vehicle.type]} tone="gradient" size="large" />
        )}
        <Column flex={1} gap="xs">
          <Row gap="xs" justify="space-between">
            <AppText variant="heading" numberOfLines={2}>
              {getVehicleName(vehicle)}
            </AppText>
            <Icon name="chevron-forward" color="muted" />
          </Row>
          <Row gap="sm" canWrap>
            <PlateBadge plate={vehicle.plate} />
            <AppText variant="caption" color="muted">
              {joinDetails(String(vehicle.year), formatDistance(overview.odometerKm))}
            </AppText>
          </Row>
          <PendingSyncLabel recordId={vehicle.id} />
        </Column>
      </Row>
      <Divider />
      <VehicleStats overview={overview} />
    </Card>
  );
}

const styles = StyleSheet.create({
  photo: { width: 58, height: 58, borderRadius: radius.round, overflow: 'hidden' },
});
