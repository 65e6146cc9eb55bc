import { Card } from '../../components/layout/Card';
import { ListRow } from '../../components/layout/ListRow';
import { useIdentity } from '../../hooks/useIdentity';
import { BusinessSetupPrompt } from '../Business/components/BusinessSetupPrompt';
import { HomeFrame } from '../Common/HomeFrame';

export function RetailerHomeScreen() {
  const { business } = useIdentity();
  return (
    <HomeFrame>
      <Card>
        {business ? (
          <ListRow icon="storefront-outline" title={business.name} subtitle={business.landmark} />
        ) : (
          <BusinessSetupPrompt />
        )}
      </Card>
    </HomeFrame>
  );
}
