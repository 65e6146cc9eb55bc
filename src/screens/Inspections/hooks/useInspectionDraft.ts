import { useQuery } from '@tanstack/react-query';
import { useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getChecklist } from '../../../../domain/inspections/checklists';
import type { InspectionItem } from '../../../../domain/inspections/inspection';
import type { Job } from '../../../../domain/jobs/job';
import { useAccount } from '../../../hooks/useAccount';
import type { RunAction } from '../../../hooks/useAction';
import {
  loadInspectionDraft,
  saveInspectionDraft,
  type DraftInspectionItem,
} from '../../../services/jobs/inspectionDrafts';

/** Loads the job's stored draft, or else the default checklist for its vehicle. */
export function useInitialInspectionItems(job: Job) {
  const { t } = useTranslation();
  const account = useAccount();

  return useQuery({
    queryKey: ['inspectionDraft', job.id],
    queryFn: async (): Promise<DraftInspectionItem[]> =>
      (await loadInspectionDraft(account, job)) ??
      getChecklist(job.vehicleType).map(item =>
        createDraftItem({ ...item, label: t(`inspections.items.${item.id}`) }),
      ),
    // The editor changes the stored draft, so a result must not outlive the screen.
    gcTime: 0,
  });
}

export function createDraftItem(
  fields: Pick<InspectionItem, 'id' | 'category' | 'label'>,
): DraftInspectionItem {
  return { ...fields, result: null, note: '', photoIds: [] };
}

/** Holds the items, and stores every change at once: Android can kill the app while the camera is open. */
export function useInspectionDraft(
  { id, businessId }: Job,
  initialItems: DraftInspectionItem[],
  runAction: RunAction,
) {
  const account = useAccount();
  const [items, setItems] = useState(initialItems);

  useEffect(() => {
    if (items !== initialItems) {
      runAction(() => saveInspectionDraft(account, { id, businessId }, items));
    }
  }, [account, id, businessId, items, initialItems, runAction]);

  const updateItem = useCallback((itemId: string, changes: Partial<DraftInspectionItem>) => {
    setItems(currentItems =>
      currentItems.map(item => (item.id === itemId ? { ...item, ...changes } : item)),
    );
  }, []);

  return { items, setItems, updateItem };
}
