import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { CustomerVehicle } from '../../../domain/customers/customerVehicle';
import { getVehicleName } from '../../../domain/vehicles/vehicle';
import { Button } from '../../components/controls/Button';
import { IconButton } from '../../components/controls/IconButton';
import { QueryBoundary } from '../../components/feedback/QueryBoundary';
import { Column } from '../../components/layout/Column';
import { ListCard } from '../../components/layout/ListCard';
import { ListRow } from '../../components/layout/ListRow';
import { SectionTitle } from '../../components/layout/SectionTitle';
import { VirtualList } from '../../components/layout/VirtualList';
import { QueryScreen } from '../../components/screen/QueryScreen';
import { Screen } from '../../components/screen/Screen';
import { useFormatters } from '../../hooks/useFormatters';
import { useIdentity } from '../../hooks/useIdentity';
import { useRecords } from '../../hooks/useRecords';
import type { RouteProps } from '../../navigation/routes';
import { sortDescending } from '../../utils/sortDescending';
import { JobCard } from '../Jobs/components/JobCard';
import { ClaimCodeRow } from './components/ClaimCodeRow';
import { ContactRow } from './components/ContactRow';
import { VehiclePlateRow } from './components/VehiclePlateRow';
import { useCustomerVehicle } from './hooks/useCustomerVehicles';

function CustomerDetail({
  entry: { id: garageVehicleId, customer, vehicle },
}: {
  entry: CustomerVehicle;
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatReference } = useFormatters();
  const { business } = useIdentity();
  const jobsQuery = useRecords('jobs', { where: { garageVehicleId } });

  const header = (
    <Column gap="md">
      <ListCard>
        <ContactRow name={customer.name} phone={customer.phone} />
        <VehiclePlateRow
          type={vehicle.type}
          name={getVehicleName(vehicle)}
          plate={vehicle.plate}
          subtitle={jobsQuery.data && t('jobs.jobCount', { count: jobsQuery.data.length })}
        />
        {vehicle.accountId ? (
          <ListRow
            icon="phone-portrait-outline"
            tone="success"
            title={t('customers.usesApp')}
            subtitle={t('customers.usesAppHint')}
          />
        ) : (
          <ClaimCodeRow garageVehicleId={garageVehicleId} businessName={business?.name ?? ''} />
        )}
      </ListCard>
      <SectionTitle title={t('common.tabs.Jobs')} />
    </Column>
  );

  return (
    <Screen
      title={customer.name}
      subtitle={vehicle.plate}
      isScrollable={false}
      actions={
        <IconButton
          icon="create-outline"
          accessibilityLabel={t('common.edit')}
          onPress={() => navigation.navigate('CustomerEditor', { garageVehicleId })}
        />
      }
      footer={
        <Button
          icon="add"
          label={t('jobs.newJob')}
          onPress={() => navigation.navigate('NewJob', { garageVehicleId })}
        />
      }
    >
      <QueryBoundary query={jobsQuery}>
        {jobs => (
          <VirtualList
            header={header}
            items={sortDescending(jobs, job => job.createdAt)}
            renderItem={job => <JobCard job={job} partyName={formatReference('JOB', job)} />}
          />
        )}
      </QueryBoundary>
    </Screen>
  );
}

export function CustomerDetailScreen({ route }: RouteProps<'CustomerDetail'>) {
  const { t } = useTranslation();
  const query = useCustomerVehicle(route.params.garageVehicleId);
  return (
    <QueryScreen title={t('customers.customer')} query={query}>
      {entry => <CustomerDetail entry={entry} />}
    </QueryScreen>
  );
}
