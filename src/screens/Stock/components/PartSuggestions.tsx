import type { LineItem } from '../../../../domain/billing/pricing';

export function PartSuggestions(_props: {
  searchText: string;
  onSelect(part: Pick<LineItem, 'partId' | 'description' | 'unitPrice'>): void;
}) {
  return null;
}
