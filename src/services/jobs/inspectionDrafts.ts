import { z } from 'zod';
import { inspectionItemSchema } from '../../../domain/inspections/inspection';
import type { Job } from '../../../domain/jobs/job';
import { getStaffScope } from '../../../domain/records/scopes';
import { Mutex } from '../../utils/Mutex';
import { parseJson } from '../../utils/parseJson';
import { Account } from '../account/Account';

const DRAFT_KEY_PREFIX = 'inspection/';

const draftItemSchema = inspectionItemSchema.extend({
  /** null until the item is checked. */
  result: inspectionItemSchema.shape.result.nullable(),
  note: z.string(),
});
export type DraftInspectionItem = z.infer<typeof draftItemSchema>;

type DraftSubject = Pick<Job, 'id' | 'businessId'>;

/** Keeps the reads and writes of drafts in call order. */
const mutex = new Mutex();

function getDraftKey(job: DraftSubject): string {
  return `${DRAFT_KEY_PREFIX}${getStaffScope(job.businessId)}/${job.id}`;
}

export function loadInspectionDraft(
  { drafts }: Account,
  job: DraftSubject,
): Promise<DraftInspectionItem[] | null> {
  return mutex.runExclusive(async () =>
    parseJson(await drafts.getItem(getDraftKey(job)), z.array(draftItemSchema)),
  );
}

export function saveInspectionDraft(
  { drafts }: Account,
  job: DraftSubject,
  items: DraftInspectionItem[],
): Promise<void> {
  return mutex.runExclusive(() => drafts.setItem(getDraftKey(job), JSON.stringify(items)));
}

export function removeInspectionDraft({ drafts }: Account, job: DraftSubject): Promise<void> {
  return mutex.runExclusive(() => drafts.removeItem(getDraftKey(job)));
}

/** Removes the drafts, and their photos, for garages that grantedScopes no longer covers. */
export function purgeInspectionDrafts(
  { drafts, files }: Account,
  grantedScopes: string[],
): Promise<void> {
  const isRevoked = (key: string) =>
    key.startsWith(DRAFT_KEY_PREFIX) &&
    !grantedScopes.some(scope => key.startsWith(`${DRAFT_KEY_PREFIX}${scope}/`));

  return mutex.runExclusive(async () => {
    for (const key of (await drafts.getAllKeys()).filter(isRevoked)) {
      const items = parseJson(await drafts.getItem(key), z.array(draftItemSchema)) ?? [];
      await Promise.all(items.flatMap(item => item.photoIds).map(id => files.discardUpload(id)));
      await drafts.removeItem(key);
    }
  });
}
