import type { LineItem } from '../../../../domain/billing/pricing';
import { Button } from '../../../components/controls/Button';
import { ScrollRow } from '../../../components/layout/ScrollRow';
import { createId } from '../../../utils/createId';
import { useSavedServices } from '../hooks/useSavedServices';

interface SavedServiceChipsProps {
  businessId: string;
  onAdd(lines: LineItem[]): void;
}

export function SavedServiceChips({ businessId, onAdd }: SavedServiceChipsProps) {
  const { data: services = [] } = useSavedServices(businessId);

  return (
    services.length > 0 && (
      <ScrollRow>
        {services.map(service => (
          <Button
            key={service.id}
            variant="secondary"
            icon="add"
            label={service.name}
            onPress={() => onAdd(service.lines.map(line => ({ ...line, id: createId() })))}
          />
        ))}
      </ScrollRow>
    )
  );
}
