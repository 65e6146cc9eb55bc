import type { CommandRequest, MutationResult } from '../../../domain/commands/protocol';
import type { RecordWrite } from '../../../domain/records/recordWrites';
import type { CollectionName } from '../../../domain/registry/collections';

/** A rejected promise means that the outcome is unknown and the request can be retried. */
export interface MutationTransport {
  sendCommands(requests: CommandRequest[]): Promise<MutationResult[]>;
  sendRecord(mutationId: string, write: RecordWrite): Promise<MutationResult>;
}

interface DeltaQuery {
  collection: CollectionName;
  scopes: string[];
  updatedAfter: number;
}

export interface RangeQuery extends DeltaQuery {
  /** Inclusive. */
  updatedUntil?: number;
}

export interface DeltaSnapshot {
  /** The records that changed since the previous snapshot. */
  writes: RecordWrite[];
  isUpToDate: boolean;
  /** A listener holds only the newest matches. When it is full, this is its oldest updatedAt. */
  truncatedAt: number | null;
}

/** Each subscribe method returns its unsubscribe function. A listener that fails stays closed. */
export interface ChangeFeed {
  resetConnection(): Promise<void>;
  fetchServerTime(): Promise<number>;
  fetchPages(
    query: RangeQuery,
    handlePage: (writes: RecordWrite[]) => Promise<void>,
  ): Promise<void>;
  /** onProfile receives null when the server has no profile for the account. */
  subscribeToProfile(
    onProfile: (write: RecordWrite | null) => void,
    onError: (error: unknown) => void,
  ): () => void;
  subscribeToChanges(
    query: DeltaQuery,
    onSnapshot: (snapshot: DeltaSnapshot) => void,
    onError: (error: unknown) => void,
  ): () => void;
}

export interface FileTransport {
  sendFileRecord(
    fileId: string,
    fields: { parentCollection: CollectionName; parentId: string; chunkCount: number },
  ): Promise<void>;
  sendChunk(fileId: string, chunkIndex: number, data: string): Promise<void>;
  fetchChunkCount(fileId: string): Promise<number>;
  fetchChunk(fileId: string, chunkIndex: number): Promise<string>;
}
