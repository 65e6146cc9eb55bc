import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatPhone } from '../../../domain/input/phoneNumber';
import { AppText } from '../../components/content/AppText';
import { Pill } from '../../components/content/Pill';
import { Card } from '../../components/layout/Card';
import { Column } from '../../components/layout/Column';
import { Row } from '../../components/layout/Row';
import { SectionTitle } from '../../components/layout/SectionTitle';
import { Screen } from '../../components/screen/Screen';
import { radius } from '../../constants/theme';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsOnline } from '../../hooks/useIsOnline';
import { usePlatform } from '../../hooks/useServices';
import type { RouteProps } from '../../navigation/routes';
import { joinDetails } from '../../utils/joinDetails';
import { MessageButton } from '../Messages/components/MessageButton';
import { GarageReviewsSection } from '../Reviews/components/GarageReviewsSection';
import { GarageActions } from './components/GarageActions';
import { GaragePills } from './components/GaragePills';
import { OpeningHoursCard } from './components/OpeningHoursCard';

const MAP_RADIUS_KM = 0.4;

export function GarageDetailScreen({ route }: RouteProps<'GarageDetail'>) {
  const { garage, distanceKm, draft } = route.params;
  const { id, lat, lng, name } = garage;
  const { t } = useTranslation();
  const { formatDistance } = useFormatters();
  const { MapView } = usePlatform();
  const isOnline = useIsOnline();

  return (
    <Screen
      title={name}
      actions={<MessageButton subject={{ businessId: id, businessName: name }} />}
      footer={<GarageActions garage={garage} draft={draft} />}
    >
      <Card>
        {MapView && isOnline && (
          <View style={styles.map}>
            <MapView
              center={garage}
              radiusKm={MAP_RADIUS_KM}
              markers={[{ id, lat, lng, label: '', accessibilityLabel: name, isHighlighted: true }]}
            />
          </View>
        )}
        <Column>
          <AppText variant="subheading">{garage.landmark}</AppText>
          <AppText color="muted" selectable>
            {joinDetails(formatDistance(distanceKm), formatPhone(garage.phone))}
          </AppText>
        </Column>
        <GaragePills garage={garage} />
      </Card>
      {garage.services.length > 0 && (
        <>
          <SectionTitle title={t('business.servicesTitle')} />
          <Card>
            <Row gap="sm" canWrap>
              {garage.services.map(service => (
                <Pill
                  key={service}
                  tone="neutral"
                  icon="checkmark"
                  label={t(`business.services.${service}`)}
                />
              ))}
            </Row>
          </Card>
        </>
      )}
      {garage.openingHours && (
        <>
          <SectionTitle title={t('finder.openingHours')} />
          <OpeningHoursCard openingHours={garage.openingHours} />
        </>
      )}
      <GarageReviewsSection businessId={id} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  map: { height: 120, borderRadius: radius.pill, overflow: 'hidden' },
});
