import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ShortcutRow } from '../../components/controls/ShortcutRow';
import { QueryBoundary } from '../../components/feedback/QueryBoundary';
import { Card } from '../../components/layout/Card';
import { ListCard } from '../../components/layout/ListCard';
import { ListRow } from '../../components/layout/ListRow';
import { SectionTitle } from '../../components/layout/SectionTitle';
import { HomeFrame } from '../Common/HomeFrame';
import { ActiveOrdersSection } from '../Orders/components/ActiveOrdersSection';
import { AddVehiclePrompt } from '../Vehicles/components/AddVehiclePrompt';
import { VehicleSummaryCard } from '../Vehicles/components/VehicleSummaryCard';
import { ActiveJobCard } from './components/ActiveJobCard';
import { useCustomerOverview } from './hooks/useCustomerOverview';

export function CustomerHomeScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useCustomerOverview();
  const openFinder = () => navigation.navigate('Tabs', { screen: 'Find' });
  const openHistory = () => navigation.navigate('JobHistory');

  return (
    <HomeFrame>
      <QueryBoundary query={query}>
        {({ vehicles, activeJobs }) => (
          <>
            {vehicles.length === 0 && (
              <Card>
                <AddVehiclePrompt />
              </Card>
            )}
            {vehicles.map(vehicle => (
              <VehicleSummaryCard key={vehicle.id} vehicle={vehicle} />
            ))}
            {vehicles.length + activeJobs.length > 0 && (
              <>
                <ShortcutRow
                  shortcuts={[
                    {
                      icon: 'construct-outline',
                      label: t('vehicles.bookService'),
                      onPress: openFinder,
                    },
                    {
                      icon: 'add-circle-outline',
                      label: t('vehicles.add'),
                      onPress: () => navigation.navigate('VehicleForm'),
                    },
                    { icon: 'time-outline', label: t('vehicles.history'), onPress: openHistory },
                  ]}
                />
                <SectionTitle title={t('vehicles.activeJobs')} />
                {activeJobs.map(details => (
                  <ActiveJobCard key={details.job.id} details={details} />
                ))}
                {activeJobs.length === 0 && (
                  <ListCard>
                    <ListRow
                      icon="construct-outline"
                      tone="neutral"
                      title={t('vehicles.noActiveJobs')}
                      subtitle={t('vehicles.noActiveJobsMessage')}
                      onPress={openFinder}
                    />
                  </ListCard>
                )}
              </>
            )}
          </>
        )}
      </QueryBoundary>
      <ActiveOrdersSection />
    </HomeFrame>
  );
}
