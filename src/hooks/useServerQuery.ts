import { useQuery } from '@tanstack/react-query';
import { z } from 'zod';
import { MS_PER_MINUTE } from '../../domain/time/kigaliTime';
import { ServerConnection } from '../services/firebase/ServerConnection';
import { parseJson } from '../utils/parseJson';
import { useAccount } from './useAccount';
import { useIsOnline } from './useIsOnline';

const FRESH_RESULT_MS = MS_PER_MINUTE;

interface ServerQueryOptions<Data> {
  /** One result is stored per name. */
  name: string;
  parameters?: unknown;
  schema: z.ZodType<Data>;
  fetchData(connection: ServerConnection): Promise<Data>;
}

/** Queries the server. Offline or after a failure it returns the last result, with isStoredResult set. */
export function useServerQuery<Data>({
  name,
  parameters = null,
  schema,
  fetchData,
}: ServerQueryOptions<Data>) {
  const { connection, queryCache } = useAccount();
  const isOnline = useIsOnline();

  const serverQuery = useQuery({
    queryKey: ['server', name, parameters],
    queryFn: async () => {
      const data = await fetchData(connection);
      await queryCache.setItem(name, JSON.stringify(data));
      return data;
    },
    enabled: isOnline,
    staleTime: FRESH_RESULT_MS,
  });
  const needsStoredResult = serverQuery.data === undefined && (!isOnline || serverQuery.isError);
  const storedQuery = useQuery({
    queryKey: ['stored', name],
    queryFn: async () => parseJson(await queryCache.getItem(name), schema),
    enabled: needsStoredResult,
  });
  const storedData = needsStoredResult ? storedQuery.data : undefined;

  return {
    data: storedData ?? serverQuery.data,
    error: serverQuery.error,
    isStoredResult: Boolean(storedData),
    isWaitingForNetwork: !isOnline && storedData === null,
    refetch: serverQuery.refetch,
  };
}
