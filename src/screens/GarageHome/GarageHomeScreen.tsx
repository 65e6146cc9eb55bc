import { useIdentity } from '../../hooks/useIdentity';
import { BusinessHomeFrame } from '../Business/components/BusinessHomeFrame';
import { MechanicDashboard } from './components/MechanicDashboard';
import { OwnerDashboard } from './components/OwnerDashboard';

export function GarageHomeScreen() {
  const Dashboard = useIdentity().role === 'mechanic' ? MechanicDashboard : OwnerDashboard;

  return <BusinessHomeFrame>{business => <Dashboard business={business} />}</BusinessHomeFrame>;
}
