import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { directoryEntrySchema, type DirectoryEntry } from '../../../domain/business/directoryEntry';
import { createSearchFilter } from '../../../domain/input/search';
import { NoResultsState } from '../../components/feedback/NoResultsState';
import { QueryBoundary } from '../../components/feedback/QueryBoundary';
import { SearchField } from '../../components/forms/SearchField';
import { VirtualList } from '../../components/layout/VirtualList';
import { Screen } from '../../components/screen/Screen';
import { useAccount } from '../../hooks/useAccount';
import { useServerQuery } from '../../hooks/useServerQuery';
import { fetchGarages } from '../../services/directory/fetchGarages';
import { SignInPrompt } from '../Common/SignInPrompt';
import { GarageCard } from './components/GarageCard';

const garageListSchema = z.array(directoryEntrySchema);
const searchGarages = createSearchFilter((garage: DirectoryEntry) => [
  garage.name,
  garage.landmark,
]);

function GarageList() {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const query = useServerQuery({
    name: 'garages',
    schema: garageListSchema,
    fetchData: fetchGarages,
  });

  return (
    <>
      <SearchField
        placeholder={t('finder.searchPlaceholder')}
        value={searchText}
        onChangeText={setSearchText}
      />
      <QueryBoundary query={query}>
        {garages => (
          <VirtualList
            items={searchGarages(garages, searchText)}
            renderItem={garage => <GarageCard garage={garage} />}
            emptyState={<NoResultsState />}
            onRefresh={query.refetch}
          />
        )}
      </QueryBoundary>
    </>
  );
}

export function FinderScreen() {
  const { t } = useTranslation();
  const { isGuest } = useAccount();
  return (
    <Screen title={t('common.tabs.Find')} isScrollable={isGuest}>
      {isGuest ? <SignInPrompt message={t('finder.signInMessage')} /> : <GarageList />}
    </Screen>
  );
}
