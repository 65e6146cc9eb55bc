import { endAt, orderBy, startAt, where } from 'firebase/firestore/lite';
import { geohashQueryBounds } from 'geofire-common';
import type { BusinessKind } from '../../../domain/business/business';
import type { DirectoryEntry } from '../../../domain/business/directoryEntry';
import { calculateDistanceKm } from '../../../domain/geo/calculateDistanceKm';
import type { Position } from '../../../domain/records/fieldSchemas';
import { fetchRecords } from '../firebase/fetchRecords';
import { ServerConnection } from '../firebase/ServerConnection';

/** Returns every entry in the geohash cells that cover the circle: the documents that a search reads. */
export async function fetchBusinessesInBounds(
  connection: ServerConnection,
  kind: BusinessKind,
  center: Position,
  radiusKm: number,
): Promise<DirectoryEntry[]> {
  const pages = await Promise.all(
    geohashQueryBounds([center.lat, center.lng], radiusKm * 1000).map(([firstHash, lastHash]) =>
      fetchRecords(connection, 'directoryEntries', [
        where('kind', '==', kind),
        orderBy('geohash'),
        startAt(firstHash),
        endAt(lastHash),
      ]),
    ),
  );
  return pages.flat();
}

/** Returns the businesses within radiusKm, nearest first. */
export async function fetchNearbyBusinesses(
  connection: ServerConnection,
  kind: BusinessKind,
  center: Position,
  radiusKm: number,
): Promise<DirectoryEntry[]> {
  const entries = await fetchBusinessesInBounds(connection, kind, center, radiusKm);
  return entries
    .map(entry => ({ entry, distanceKm: calculateDistanceKm(center, entry) }))
    .filter(({ distanceKm }) => distanceKm <= radiusKm)
    .sort((first, second) => first.distanceKm - second.distanceKm)
    .map(({ entry }) => entry);
}
