import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getVehicleName } from '../../../../domain/vehicles/vehicle';
import { AppText } from '../../../components/content/AppText';
import { Icon } from '../../../components/content/Icon';
import { Banner } from '../../../components/feedback/Banner';
import { SearchField } from '../../../components/forms/SearchField';
import { ListCard } from '../../../components/layout/ListCard';
import { ListRow } from '../../../components/layout/ListRow';
import { VEHICLE_ICONS } from '../../../constants/icons';
import {
  searchVehicleCatalogue,
  VEHICLE_CATALOGUE,
  type CatalogueModel,
} from '../../../constants/vehicleCatalogue';

const MAX_SUGGESTION_COUNT = 6;

export function CatalogueSearch({ onSelect }: { onSelect(model: CatalogueModel): void }) {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const isSearching = searchText.trim() !== '';
  const models = isSearching ? searchVehicleCatalogue(VEHICLE_CATALOGUE, searchText) : [];
  const hiddenCount = models.length - MAX_SUGGESTION_COUNT;

  function selectModel(model: CatalogueModel) {
    setSearchText('');
    onSelect(model);
  }

  return (
    <>
      <SearchField
        placeholder={t('vehicles.searchCatalogue')}
        value={searchText}
        onChangeText={setSearchText}
      />
      {models.length > 0 && (
        <ListCard>
          {models.slice(0, MAX_SUGGESTION_COUNT).map(model => (
            <ListRow
              key={getVehicleName(model)}
              leading={<Icon name={VEHICLE_ICONS[model.type]} color="brand" />}
              title={getVehicleName(model)}
              onPress={() => selectModel(model)}
            />
          ))}
        </ListCard>
      )}
      {hiddenCount > 0 && (
        <AppText variant="caption" color="muted">
          {t('vehicles.moreModels', { hiddenCount })}
        </AppText>
      )}
      {isSearching && models.length === 0 && (
        <Banner tone="info" icon="create-outline" message={t('vehicles.notInCatalogue')} />
      )}
    </>
  );
}
