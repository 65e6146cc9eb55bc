import type { Transports } from '../sync/SyncEngine';
import { createChangeFeed } from './createChangeFeed';
import { createFileTransport } from './createFileTransport';
import { createMutationTransport } from './createMutationTransport';
import { ServerConnection } from './ServerConnection';

export function createTransports(connection: ServerConnection): Transports {
  return {
    mutations: createMutationTransport(connection),
    changes: createChangeFeed(connection),
    files: createFileTransport(connection),
  };
}
