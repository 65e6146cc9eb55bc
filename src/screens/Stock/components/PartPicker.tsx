import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Part } from '../../../../domain/stock/part';
import { NoResultsState } from '../../../components/feedback/NoResultsState';
import { QueryBoundary } from '../../../components/feedback/QueryBoundary';
import { Skeleton } from '../../../components/feedback/Skeleton';
import { SearchField } from '../../../components/forms/SearchField';
import { VirtualList } from '../../../components/layout/VirtualList';
import { searchParts } from '../../../services/stock/loadParts';
import { useParts } from '../hooks/useParts';
import { AddPartPrompt } from './AddPartPrompt';
import { PartRow } from './PartRow';

interface PartPickerProps {
  businessId: string;
  onSelect(part: Part): void;
}

export function PartPicker({ businessId, onSelect }: PartPickerProps) {
  const { t } = useTranslation();
  const query = useParts(businessId);
  const [searchText, setSearchText] = useState('');

  return (
    <>
      <SearchField
        placeholder={t('stock.searchPlaceholder')}
        value={searchText}
        onChangeText={setSearchText}
      />
      <QueryBoundary query={query} skeleton={<Skeleton shape="rows" />}>
        {parts => (
          <VirtualList
            layout="rows"
            items={searchParts(parts, searchText)}
            renderItem={part => <PartRow part={part} onSelect={onSelect} />}
            emptyState={
              parts.length > 0 ? <NoResultsState /> : <AddPartPrompt businessId={businessId} />
            }
          />
        )}
      </QueryBoundary>
    </>
  );
}
