import { useTranslation } from 'react-i18next';
import { Pill } from '../../components/content/Pill';
import { Card } from '../../components/layout/Card';
import { Row } from '../../components/layout/Row';
import { SectionTitle } from '../../components/layout/SectionTitle';
import { Screen } from '../../components/screen/Screen';
import type { RouteProps } from '../../navigation/routes';
import { MessageButton } from '../Messages/components/MessageButton';
import { GarageReviewsSection } from '../Reviews/components/GarageReviewsSection';
import { GarageActions } from './components/GarageActions';
import { GarageLocationCard } from './components/GarageLocationCard';
import { OpeningHoursCard } from './components/OpeningHoursCard';

export function GarageDetailScreen({ route }: RouteProps<'GarageDetail'>) {
  const { garage, distanceKm, draft } = route.params;
  const { id, name } = garage;
  const { t } = useTranslation();

  return (
    <Screen
      title={name}
      actions={<MessageButton subject={{ businessId: id, businessName: name }} />}
      footer={<GarageActions garage={garage} draft={draft} />}
    >
      <GarageLocationCard garage={garage} distanceKm={distanceKm} />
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
