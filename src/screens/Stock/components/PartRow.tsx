import { memo } from 'react';
import type { Part } from '../../../../domain/stock/part';
import { ListRow } from '../../../components/layout/ListRow';
import { useFormatters } from '../../../hooks/useFormatters';
import { joinDetails } from '../../../utils/joinDetails';
import { PartThumbnail } from './PartThumbnail';
import { StockLevelPill } from './StockLevelPill';

interface PartRowProps {
  part: Part;
  onSelect?(part: Part): void;
}

export const PartRow = memo(function PartRowContent({ part, onSelect }: PartRowProps) {
  const { formatNumber } = useFormatters();

  return (
    <ListRow
      leading={<PartThumbnail part={part} />}
      title={part.name}
      subtitle={joinDetails(part.sku, formatNumber(part.price))}
      trailing={<StockLevelPill part={part} />}
      onPress={onSelect && (() => onSelect(part))}
    />
  );
});
