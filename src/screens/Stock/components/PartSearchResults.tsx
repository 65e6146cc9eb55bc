import { useMemo } from 'react';
import type { Part } from '../../../../domain/stock/part';
import { NoResultsState } from '../../../components/feedback/NoResultsState';
import { VirtualList } from '../../../components/layout/VirtualList';
import { useSyncRefresh } from '../../../hooks/useSyncRefresh';
import { searchParts } from '../../../services/stock/loadParts';
import { PartRow } from './PartRow';

interface PartSearchResultsProps {
  parts: Part[];
  hasMore: boolean;
  searchText: string;
  onSelect(part: Part): void;
}

export function PartSearchResults({
  parts,
  hasMore,
  searchText,
  onSelect,
}: PartSearchResultsProps) {
  const refreshRecords = useSyncRefresh();
  const matchingParts = useMemo(() => searchParts(parts, searchText), [parts, searchText]);

  return (
    <VirtualList
      layout="rows"
      items={matchingParts}
      hasMore={hasMore}
      renderItem={part => <PartRow part={part} onSelect={onSelect} />}
      emptyState={<NoResultsState />}
      pagingKey={searchText}
      onRefresh={refreshRecords}
    />
  );
}
