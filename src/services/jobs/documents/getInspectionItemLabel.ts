import type { TFunction } from 'i18next';
import { isChecklistKey } from '../../../../domain/inspections/checklists';
import type { InspectionItem } from '../../../../domain/inspections/inspection';

export function getInspectionItemLabel(
  t: TFunction,
  item: Pick<InspectionItem, 'id' | 'label'>,
): string {
  return isChecklistKey(item.id) ? t(`inspections.items.${item.id}`) : item.label;
}
