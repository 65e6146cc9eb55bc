import { useMemo, useState } from 'react';
import type { Part } from '../../../../domain/stock/part';
import { NoResultsState } from '../../../components/feedback/NoResultsState';
import { VirtualList } from '../../../components/layout/VirtualList';
import { useAccount } from '../../../hooks/useAccount';
import { searchParts } from '../../../services/stock/loadParts';
import { PartRow } from './PartRow';

const PAGE_SIZE = 30;

interface PartSearchResultsProps {
  parts: Part[];
  searchText: string;
  onSelect(part: Part): void;
}

/** The list lays out every item whenever its data changes, so it receives a page at a time. */
export function PartSearchResults({ parts, searchText, onSelect }: PartSearchResultsProps) {
  const { sync } = useAccount();
  const [paging, setPaging] = useState({ searchText, visibleCount: PAGE_SIZE });
  const visibleCount = paging.searchText === searchText ? paging.visibleCount : PAGE_SIZE;
  const matchingParts = useMemo(() => searchParts(parts, searchText), [parts, searchText]);

  function showMoreParts() {
    if (visibleCount < matchingParts.length) {
      setPaging({ searchText, visibleCount: 2 * visibleCount });
    }
  }

  return (
    <VirtualList
      layout="rows"
      items={matchingParts.slice(0, visibleCount)}
      renderItem={part => <PartRow part={part} onSelect={onSelect} />}
      emptyState={<NoResultsState />}
      onEndReached={showMoreParts}
      onRefresh={() => sync.restartTransfers()}
    />
  );
}
