import { isEntryForRecord, type OutboxEntry } from './outboxEntry';

function referencesAnyId(entry: OutboxEntry, ids: string[]): boolean {
  if (ids.length === 0) {
    return false;
  }
  const payloadText = JSON.stringify(entry.type === 'command' ? entry.input : entry.write.record);
  return ids.some(id => payloadText.includes(`"${id}"`));
}

/** Returns the later entries that name a record which rootEntry creates, directly or transitively. */
export function findDependentEntries(
  entries: OutboxEntry[],
  rootEntry: OutboxEntry,
): OutboxEntry[] {
  const missingIds = [...rootEntry.createdIds];
  const dependentEntries: OutboxEntry[] = [];
  for (const entry of entries) {
    if (entry.sequence > rootEntry.sequence && referencesAnyId(entry, missingIds)) {
      dependentEntries.push(entry);
      missingIds.push(...entry.createdIds);
    }
  }
  return dependentEntries;
}

function findLaterEdits(entries: OutboxEntry[], rejectedEntry: OutboxEntry): OutboxEntry[] {
  if (rejectedEntry.type !== 'record') {
    return [];
  }
  return entries.filter(
    entry =>
      entry.sequence > rejectedEntry.sequence && isEntryForRecord(entry, rejectedEntry.write),
  );
}

/** Returns the entries that are not sent until the user resolves an earlier rejected entry. */
export function findHeldEntries(entries: OutboxEntry[]): Set<OutboxEntry> {
  const rejectedEntries = entries.filter(entry => entry.rejection);
  return new Set(
    rejectedEntries.flatMap(entry => [
      ...findDependentEntries(entries, entry),
      ...findLaterEdits(entries, entry),
    ]),
  );
}
