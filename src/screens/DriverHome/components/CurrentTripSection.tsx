import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { CardHeading } from '../../../components/content/CardHeading';
import { Button } from '../../../components/controls/Button';
import { Card } from '../../../components/layout/Card';
import { SectionTitle } from '../../../components/layout/SectionTitle';
import { useFormatters } from '../../../hooks/useFormatters';
import { joinDetails } from '../../../utils/joinDetails';
import { describeStop } from '../../Trip/describeStop';
import { useDriverRoute } from '../../Trip/hooks/useDriverRoute';

export function CurrentTripSection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatters = useFormatters();
  const { stops } = useDriverRoute();
  const [nextStop] = stops;

  return (
    nextStop && (
      <>
        <SectionTitle title={t('delivery.currentTrip')} />
        <Card>
          <CardHeading
            icon="navigate"
            tone="gradient"
            title={nextStop.label}
            subtitle={joinDetails(
              describeStop(t, formatters, nextStop),
              t('delivery.stopCount', { count: stops.length }),
            )}
          />
          <Button label={t('delivery.openTrip')} onPress={() => navigation.navigate('Trip')} />
        </Card>
      </>
    )
  );
}
