import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/content/AppText';
import { IconCircle } from '../../../components/content/IconCircle';
import { Pill } from '../../../components/content/Pill';
import { Button } from '../../../components/controls/Button';
import { Card } from '../../../components/layout/Card';
import { Column } from '../../../components/layout/Column';
import { Row } from '../../../components/layout/Row';
import { SectionTitle } from '../../../components/layout/SectionTitle';
import { useFormatters } from '../../../hooks/useFormatters';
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
          <Row>
            <IconCircle icon="navigate" tone="gradient" />
            <Column flex={1}>
              <AppText variant="subheading">{nextStop.label}</AppText>
              <AppText variant="caption" color="muted">
                {describeStop(t, formatters, nextStop)}
              </AppText>
            </Column>
            <Pill tone="info" label={t('delivery.stopCount', { count: stops.length })} />
          </Row>
          <Button label={t('delivery.openTrip')} onPress={() => navigation.navigate('Trip')} />
        </Card>
      </>
    )
  );
}
