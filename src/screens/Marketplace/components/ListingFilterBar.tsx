import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PART_CATEGORIES } from '../../../../domain/stock/part';
import { Chip } from '../../../components/controls/Chip';
import { SearchField } from '../../../components/forms/SearchField';
import { Column } from '../../../components/layout/Column';
import { Row } from '../../../components/layout/Row';
import { ScrollRow } from '../../../components/layout/ScrollRow';
import { PART_CATEGORY_ICONS } from '../../Stock/partCategoryIcons';
import type { ListingFilter } from '../hooks/useListingFilter';

interface ListingFilterBarProps {
  filter: ListingFilter;
  /** Shown after the search field. */
  children?: ReactNode;
}

export function ListingFilterBar({ filter, children }: ListingFilterBarProps) {
  const { t } = useTranslation();

  return (
    <Column gap="xs">
      <Row gap="sm">
        <Column flex={1}>
          <SearchField
            placeholder={t('marketplace.searchPlaceholder')}
            value={filter.text}
            onChangeText={filter.setText}
          />
        </Column>
        {children}
      </Row>
      <ScrollRow>
        {PART_CATEGORIES.map(category => (
          <Chip
            key={category}
            role="checkbox"
            icon={PART_CATEGORY_ICONS[category]}
            label={t(`stock.categories.${category}`)}
            isSelected={category === filter.category}
            onPress={() => filter.setCategory(category === filter.category ? null : category)}
          />
        ))}
      </ScrollRow>
    </Column>
  );
}
