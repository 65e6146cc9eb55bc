import { useTranslation } from 'react-i18next';
import type { LineItem } from '../../../../domain/billing/pricing';
import { FieldFrame } from '../../../components/forms/FieldFrame';
import { ListCard } from '../../../components/layout/ListCard';
import { useIdentity } from '../../../hooks/useIdentity';
import { searchParts } from '../../../services/stock/loadParts';
import { useParts } from '../hooks/useParts';
import { PartRow } from './PartRow';

const MAX_SUGGESTION_COUNT = 3;

interface PartSuggestionsProps {
  searchText: string;
  onSelect(part: Pick<LineItem, 'partId' | 'description' | 'unitPrice'>): void;
}

function MatchingParts({
  businessId,
  searchText,
  onSelect,
}: PartSuggestionsProps & { businessId: string }) {
  const { t } = useTranslation();
  const parts = useParts(businessId).data?.items ?? [];
  const suggestions = searchParts(parts, searchText).slice(0, MAX_SUGGESTION_COUNT);

  if (searchText.trim() === '' || suggestions.length === 0) {
    return null;
  }
  return (
    <FieldFrame label={t('stock.fromYourStock')}>
      <ListCard>
        {suggestions.map(part => (
          <PartRow
            key={part.id}
            part={part}
            onSelect={() =>
              onSelect({ partId: part.id, description: part.name, unitPrice: part.price })
            }
          />
        ))}
      </ListCard>
    </FieldFrame>
  );
}

export function PartSuggestions(props: PartSuggestionsProps) {
  const { business } = useIdentity();
  return business && <MatchingParts businessId={business.id} {...props} />;
}
