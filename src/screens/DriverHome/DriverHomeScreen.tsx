import { useAction } from '../../hooks/useAction';
import { HomeFrame } from '../Common/HomeFrame';
import { ActiveJobsSection } from '../CustomerHome/components/ActiveJobsSection';
import { useActiveJobs } from '../CustomerHome/hooks/useActiveJobs';
import { OpenAlertsSection } from '../Health/components/OpenAlertsSection';
import { ActiveOrdersSection } from '../Orders/components/ActiveOrdersSection';
import { CurrentTripSection } from './components/CurrentTripSection';
import { DriverStatusCard } from './components/DriverStatusCard';
import { TripOffersSection } from './components/TripOffersSection';

export function DriverHomeScreen() {
  const { runAction, errorMessage } = useAction();
  const { data: activeJobs = [] } = useActiveJobs();

  return (
    <HomeFrame errorMessage={errorMessage}>
      <DriverStatusCard runAction={runAction} />
      <TripOffersSection />
      <CurrentTripSection />
      <OpenAlertsSection />
      {activeJobs.length > 0 && <ActiveJobsSection hasVehicles />}
      <ActiveOrdersSection />
    </HomeFrame>
  );
}
