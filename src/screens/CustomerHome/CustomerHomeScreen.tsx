import { QueryBoundary } from '../../components/feedback/QueryBoundary';
import { Skeleton } from '../../components/feedback/Skeleton';
import { useVehicleOverviews } from '../../hooks/useVehicleOverview';
import { HomeFrame } from '../Common/HomeFrame';
import { OpenAlertsSection } from '../Health/components/OpenAlertsSection';
import { ActiveOrdersSection } from '../Orders/components/ActiveOrdersSection';
import { ActiveJobsSection } from './components/ActiveJobsSection';
import { HomeVehicleSection } from './components/HomeVehicleSection';

export function CustomerHomeScreen() {
  const query = useVehicleOverviews();

  return (
    <HomeFrame>
      <QueryBoundary query={query} skeleton={<Skeleton count={1} />}>
        {overviews => <HomeVehicleSection overviews={overviews} />}
      </QueryBoundary>
      <ActiveJobsSection hasVehicles={Boolean(query.data?.length)} />
      <ActiveOrdersSection />
      <OpenAlertsSection />
    </HomeFrame>
  );
}
