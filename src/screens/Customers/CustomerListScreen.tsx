import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { searchCustomerVehicles } from '../../../domain/customers/customerVehicle';
import { NoResultsState } from '../../components/feedback/NoResultsState';
import { QueryBoundary } from '../../components/feedback/QueryBoundary';
import { Skeleton } from '../../components/feedback/Skeleton';
import { SearchField } from '../../components/forms/SearchField';
import { VirtualList } from '../../components/layout/VirtualList';
import { Screen } from '../../components/screen/Screen';
import { BusinessScreen } from '../Business/components/BusinessScreen';
import { NoJobsState } from '../Jobs/components/NoJobsState';
import { CustomerVehicleRow } from './components/CustomerVehicleRow';
import { useCustomerVehicles } from './hooks/useCustomerVehicles';

function CustomerList({ businessId }: { businessId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [searchText, setSearchText] = useState('');
  const query = useCustomerVehicles(businessId, { needsAllItems: searchText !== '' });

  return (
    <Screen title={t('customers.title')} isScrollable={false}>
      <QueryBoundary query={query} skeleton={<Skeleton shape="rows" />}>
        {({ items: entries, hasMore }) =>
          entries.length === 0 ? (
            <NoJobsState title={t('customers.emptyTitle')} />
          ) : (
            <>
              <SearchField
                placeholder={t('customers.searchPlaceholder')}
                value={searchText}
                onChangeText={setSearchText}
              />
              <VirtualList
                layout="rows"
                items={searchCustomerVehicles(entries, searchText)}
                hasMore={hasMore}
                pagingKey={searchText}
                onEndReached={query.loadMore}
                renderItem={entry => (
                  <CustomerVehicleRow
                    entry={entry}
                    onPress={() =>
                      navigation.navigate('CustomerDetail', { garageVehicleId: entry.id })
                    }
                  />
                )}
                emptyState={<NoResultsState />}
              />
            </>
          )
        }
      </QueryBoundary>
    </Screen>
  );
}

export function CustomerListScreen() {
  const { t } = useTranslation();
  return (
    <BusinessScreen title={t('customers.title')}>
      {business => <CustomerList businessId={business.id} />}
    </BusinessScreen>
  );
}
