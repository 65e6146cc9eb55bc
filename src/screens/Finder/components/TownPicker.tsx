import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from '../../../components/content/Icon';
import { Button } from '../../../components/controls/Button';
import { Banner } from '../../../components/feedback/Banner';
import { NoResultsState } from '../../../components/feedback/NoResultsState';
import { SearchField } from '../../../components/forms/SearchField';
import { Column } from '../../../components/layout/Column';
import { ListRow } from '../../../components/layout/ListRow';
import { VirtualList } from '../../../components/layout/VirtualList';
import { searchTowns, TOWNS, type Town } from '../../../constants/towns';
import type { PositionFailure } from '../../../hooks/useCurrentPosition';
import { PermissionBanner } from '../../Common/PermissionBanner';

interface TownPickerProps {
  failure: PositionFailure | null;
  onSelectTown(town: Town): void;
  onUsePosition(): void;
}

export function TownPicker({ failure, onSelectTown, onUsePosition }: TownPickerProps) {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');

  const header = (
    <Column gap="md">
      {failure === 'denied' && <PermissionBanner message={t('finder.locationDenied')} />}
      {failure === 'unavailable' && (
        <Banner tone="warning" icon="locate-outline" message={t('finder.locationUnavailable')} />
      )}
      <Button
        variant="secondary"
        icon="locate-outline"
        label={t('business.useCurrentPosition')}
        onPress={onUsePosition}
      />
    </Column>
  );

  return (
    <>
      <SearchField
        placeholder={t('finder.searchTowns')}
        value={searchText}
        onChangeText={setSearchText}
      />
      <VirtualList
        layout="rows"
        items={searchTowns(TOWNS, searchText)}
        header={searchText === '' ? header : undefined}
        renderItem={town => (
          <ListRow
            leading={<Icon name="location-outline" color="brand" />}
            title={town.name}
            subtitle={town.name === town.district ? town.otherName : town.district}
            onPress={() => onSelectTown(town)}
          />
        )}
        emptyState={<NoResultsState />}
      />
    </>
  );
}
