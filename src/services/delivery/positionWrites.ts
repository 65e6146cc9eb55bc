import {
  deleteDoc,
  doc,
  increment,
  serverTimestamp,
  setDoc,
  updateDoc,
} from 'firebase/firestore/lite';
import type { Position } from '../../../domain/records/fieldSchemas';
import { ServerConnection } from '../firebase/ServerConnection';

// The lite SDK has no write queue, so a position that fails is never sent late.

function getPresenceReference({ firebase, accountId }: ServerConnection) {
  return doc(firebase.liteFirestore, 'driverPositions', accountId);
}

/** Makes the driver available for offers. Only the server reads this document. */
export function savePresence(
  connection: ServerConnection,
  vehicleId: string,
  { lat, lng }: Position,
): Promise<void> {
  return connection.sendRequest(() =>
    setDoc(getPresenceReference(connection), { lat, lng, vehicleId, updatedAt: serverTimestamp() }),
  );
}

export function deletePresence(connection: ServerConnection): Promise<void> {
  return connection.sendRequest(() => deleteDoc(getPresenceReference(connection)));
}

export function saveTripPosition(
  connection: ServerConnection,
  tripId: string,
  { lat, lng }: Position,
): Promise<void> {
  return connection.sendRequest(() =>
    updateDoc(doc(connection.firebase.liteFirestore, 'tripPositions', tripId), {
      position: { lat, lng },
      version: increment(1),
      updatedAt: serverTimestamp(),
    }),
  );
}
