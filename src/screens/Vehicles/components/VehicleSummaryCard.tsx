import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { getVehicleName, type Vehicle } from '../../../../domain/vehicles/vehicle';
import { AppText } from '../../../components/content/AppText';
import { Icon } from '../../../components/content/Icon';
import { IconCircle } from '../../../components/content/IconCircle';
import { PlateBadge } from '../../../components/content/PlateBadge';
import { Card } from '../../../components/layout/Card';
import { Column } from '../../../components/layout/Column';
import { Row } from '../../../components/layout/Row';
import { VEHICLE_ICONS } from '../../../constants/icons';
import { radius } from '../../../constants/theme';
import { useFormatters } from '../../../hooks/useFormatters';
import { joinDetails } from '../../../utils/joinDetails';
import { PendingSyncLabel } from '../../Common/PendingSyncLabel';
import { StoredPhoto } from '../../Common/photos/StoredPhoto';

export function VehicleSummaryCard({ vehicle }: { vehicle: Vehicle }) {
  const navigation = useNavigation();
  const { formatDistance } = useFormatters();

  return (
    <Card onPress={() => navigation.navigate('VehicleForm', { vehicleId: vehicle.id })}>
      <Row>
        {vehicle.photoId ? (
          <View style={styles.photo}>
            <StoredPhoto fileId={vehicle.photoId} />
          </View>
        ) : (
          <IconCircle icon={VEHICLE_ICONS[vehicle.type]} tone="gradient" size="large" />
        )}
        <Column flex={1} gap="xs">
          <AppText variant="heading" numberOfLines={2}>
            {getVehicleName(vehicle)}
          </AppText>
          <Row gap="xs" canWrap>
            <PlateBadge plate={vehicle.plate} />
            <AppText variant="caption" color="muted">
              {joinDetails(String(vehicle.year), formatDistance(vehicle.odometerKm))}
            </AppText>
          </Row>
          <PendingSyncLabel recordId={vehicle.id} />
        </Column>
        <Icon name="chevron-forward" color="muted" />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  photo: { width: 58, height: 58, borderRadius: radius.round, overflow: 'hidden' },
});
