import { Card } from '../../components/layout/Card';
import { useIdentity } from '../../hooks/useIdentity';
import { BusinessSetupPrompt } from '../Business/components/BusinessSetupPrompt';
import { HomeFrame } from '../Common/HomeFrame';
import { MechanicDashboard } from './components/MechanicDashboard';
import { OwnerDashboard } from './components/OwnerDashboard';

export function GarageHomeScreen() {
  const { business, role } = useIdentity();
  const Dashboard = role === 'mechanic' ? MechanicDashboard : OwnerDashboard;

  return (
    <HomeFrame>
      {business ? (
        <Dashboard business={business} />
      ) : (
        <Card>
          <BusinessSetupPrompt />
        </Card>
      )}
    </HomeFrame>
  );
}
