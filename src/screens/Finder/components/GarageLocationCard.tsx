import { useTranslation } from 'react-i18next';
import { formatPhone } from '../../../../domain/input/phoneNumber';
import { AppText } from '../../../components/content/AppText';
import { IconButton } from '../../../components/controls/IconButton';
import { Card } from '../../../components/layout/Card';
import { Column } from '../../../components/layout/Column';
import { Row } from '../../../components/layout/Row';
import { StaticMapFrame } from '../../../components/layout/StaticMapFrame';
import { useDirections } from '../../../hooks/useDirections';
import { useFormatters } from '../../../hooks/useFormatters';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { usePlatform } from '../../../hooks/useServices';
import { joinDetails } from '../../../utils/joinDetails';
import type { GarageResult } from '../hooks/useGarageSearch';
import { GaragePills } from './GaragePills';

const MAP_RADIUS_KM = 0.4;
const MAP_HEIGHT = 132;

export function GarageLocationCard({ garage, distanceKm }: Omit<GarageResult, 'id'>) {
  const { id, lat, lng, name } = garage;
  const { t } = useTranslation();
  const { formatDistance } = useFormatters();
  const { MapView } = usePlatform();
  const isOnline = useIsOnline();
  const openDirections = useDirections();

  return (
    <Card>
      {MapView && isOnline && (
        <StaticMapFrame height={MAP_HEIGHT}>
          <MapView
            center={garage}
            radiusKm={MAP_RADIUS_KM}
            markers={[{ id, lat, lng, label: '', accessibilityLabel: name, isHighlighted: true }]}
          />
        </StaticMapFrame>
      )}
      <Row>
        <Column flex={1}>
          <AppText variant="subheading">{garage.landmark}</AppText>
          <AppText color="muted" selectable>
            {joinDetails(formatDistance(distanceKm), formatPhone(garage.phone))}
          </AppText>
        </Column>
        <IconButton
          icon="navigate-outline"
          tone="brand"
          accessibilityLabel={t('delivery.navigate')}
          onPress={() => openDirections(garage)}
        />
      </Row>
      <GaragePills garage={garage} />
    </Card>
  );
}
