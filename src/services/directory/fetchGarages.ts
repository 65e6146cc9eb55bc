import { limit, where } from 'firebase/firestore/lite';
import type { DirectoryEntry } from '../../../domain/business/directoryEntry';
import { fetchRecords } from '../firebase/fetchRecords';
import { ServerConnection } from '../firebase/ServerConnection';

const MAX_GARAGE_COUNT = 200;

export async function fetchGarages(connection: ServerConnection): Promise<DirectoryEntry[]> {
  const garages = await fetchRecords(connection, 'directoryEntries', [
    where('kind', '==', 'garage'),
    limit(MAX_GARAGE_COUNT),
  ]);
  return garages.sort((first, second) => first.name.localeCompare(second.name));
}
