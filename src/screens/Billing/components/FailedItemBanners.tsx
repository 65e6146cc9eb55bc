import { useTranslation } from 'react-i18next';
import { getFailedItemLineId } from '../../../../domain/inspections/failedItemLines';
import type { InspectionItem } from '../../../../domain/inspections/inspection';
import { Banner } from '../../../components/feedback/Banner';
import { getInspectionItemLabel } from '../../../services/jobs/documents/getInspectionItemLabel';
import type { DraftLineItem } from './LineItemSheet';

interface FailedItemBannersProps {
  items: InspectionItem[];
  onAdd(line: DraftLineItem): void;
}

export function FailedItemBanners({ items, onAdd }: FailedItemBannersProps) {
  const { t } = useTranslation();

  return items.map(item => {
    const label = getInspectionItemLabel(t, item);
    return (
      <Banner
        key={item.id}
        tone="danger"
        icon="close-circle-outline"
        message={t('inspections.itemFailed', { label })}
        action={{
          label: t('inspections.addLine'),
          onPress: () =>
            onAdd({ id: getFailedItemLineId(item), kind: 'labour', description: label }),
        }}
      />
    );
  });
}
