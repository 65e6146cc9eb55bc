import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { GARAGE_SERVICES, type GarageService } from '../../../../domain/business/business';
import { SEARCH_RADII_KM } from '../../../../domain/finder/filterGarages';
import { Chip } from '../../../components/controls/Chip';
import type { Option } from '../../../components/controls/Option';
import { ScrollRow } from '../../../components/layout/ScrollRow';
import { OptionSheet } from '../../../components/overlays/OptionSheet';
import { useFormatters } from '../../../hooks/useFormatters';
import type { GarageSearch } from '../hooks/useGarageSearch';

export function GarageFilterChips({ search }: { search: GarageSearch }) {
  const { filter, setFilter, radiusKm, setRadiusKm, query } = search;
  const { t } = useTranslation();
  const { formatDistance } = useFormatters();
  const [isChoosingService, setIsChoosingService] = useState(false);
  // A stored result has a fixed radius.
  const radiusOptions = query.isStoredResult ? [] : SEARCH_RADII_KM;
  const serviceOptions: Option<GarageService | 'all'>[] = [
    { value: 'all', label: t('finder.allServices') },
    ...GARAGE_SERVICES.map(value => ({ value, label: t(`business.services.${value}`) })),
  ];

  return (
    <>
      <ScrollRow>
        {radiusOptions.map(option => (
          <Chip
            key={option}
            role="radio"
            label={formatDistance(option)}
            isSelected={option === radiusKm}
            onPress={() => setRadiusKm(option)}
          />
        ))}
        <Chip
          label={t(filter.service ? `business.services.${filter.service}` : 'finder.allServices')}
          icon="options-outline"
          isSelected={filter.service !== null}
          onPress={() => setIsChoosingService(true)}
        />
        <Chip
          label={t('finder.openNow')}
          isSelected={filter.isOpenOnly}
          onPress={() => setFilter({ ...filter, isOpenOnly: !filter.isOpenOnly })}
        />
        <Chip
          label={t('finder.comesToYou')}
          isSelected={filter.isMobileOnly}
          onPress={() => setFilter({ ...filter, isMobileOnly: !filter.isMobileOnly })}
        />
      </ScrollRow>
      {isChoosingService && (
        <OptionSheet
          title={t('business.servicesTitle')}
          options={serviceOptions}
          value={filter.service ?? 'all'}
          onChange={value => setFilter({ ...filter, service: value === 'all' ? null : value })}
          onClose={() => setIsChoosingService(false)}
        />
      )}
    </>
  );
}
