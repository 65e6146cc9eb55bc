import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/content/AppText';
import { Icon } from '../../../components/content/Icon';
import { Touchable } from '../../../components/controls/Touchable';
import { Card } from '../../../components/layout/Card';
import { Column } from '../../../components/layout/Column';
import { Row } from '../../../components/layout/Row';
import { useFormatters } from '../../../hooks/useFormatters';
import type { ServiceRequestDraft } from '../../../navigation/vehicleRoutes';
import { joinDetails } from '../../../utils/joinDetails';
import type { GarageResult } from '../hooks/useGarageSearch';
import { GarageActions } from './GarageActions';
import { GaragePills } from './GaragePills';

interface GarageCardProps {
  result: GarageResult;
  hasActions: boolean;
  draft?: ServiceRequestDraft;
}

export function GarageCard({ result: { garage, distanceKm }, hasActions, draft }: GarageCardProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDistance } = useFormatters();
  const serviceNames = garage.services.map(service => t(`business.services.${service}`)).join(', ');

  return (
    <Card>
      <Touchable onPress={() => navigation.navigate('GarageDetail', { garage, distanceKm, draft })}>
        <Row gap="sm">
          <Column flex={1} gap="xs">
            <AppText variant="subheading" numberOfLines={2}>
              {garage.name}
            </AppText>
            <AppText variant="caption" color="muted" numberOfLines={1}>
              {joinDetails(formatDistance(distanceKm), serviceNames)}
            </AppText>
            <GaragePills garage={garage} />
          </Column>
          <Icon name="chevron-forward" color="muted" />
        </Row>
      </Touchable>
      {hasActions && <GarageActions garage={garage} draft={draft} />}
    </Card>
  );
}
