import { useTranslation } from 'react-i18next';
import type { Business } from '../../../domain/business/business';
import { formatPhone } from '../../../domain/input/phoneNumber';
import { AppText } from '../../components/content/AppText';
import { IconCircle } from '../../components/content/IconCircle';
import { Card } from '../../components/layout/Card';
import { Column } from '../../components/layout/Column';
import { Row } from '../../components/layout/Row';
import { Screen } from '../../components/screen/Screen';
import { PendingSyncLabel } from '../Common/PendingSyncLabel';
import { GarageReviewsSection } from '../Reviews/components/GarageReviewsSection';
import { BusinessScreen } from './components/BusinessScreen';
import { BusinessSectionList } from './components/BusinessSectionList';

function BusinessProfile({ business }: { business: Business }) {
  const { t } = useTranslation();

  return (
    <Screen title={t(`business.profile.${business.kind}`)}>
      <Card>
        <Row>
          <IconCircle icon="storefront" tone="gradient" size="large" />
          <Column flex={1}>
            <AppText variant="heading">{business.name}</AppText>
            <AppText color="muted">{formatPhone(business.phone)}</AppText>
            <PendingSyncLabel recordId={business.id} />
          </Column>
        </Row>
      </Card>
      <BusinessSectionList business={business} />
      {business.kind === 'garage' && <GarageReviewsSection businessId={business.id} />}
    </Screen>
  );
}

export function BusinessProfileScreen() {
  const { t } = useTranslation();
  return (
    <BusinessScreen title={t('changes.updateBusiness')}>
      {business => <BusinessProfile business={business} />}
    </BusinessScreen>
  );
}
