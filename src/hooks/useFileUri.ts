import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useAccount } from './useAccount';
import { useIsOnline } from './useIsOnline';
import { usePlatform } from './useServices';

/** A record can arrive before its uploader has sent the file, so a failed download is polled. */
const RETRY_INTERVAL_MS = 5000;

/** Returns a local URI for a stored file, downloading the file on first use. */
export function useFileUri(fileId: string): UseQueryResult<string> {
  const { files } = useAccount();
  const { fileSystem } = usePlatform();
  const isOnline = useIsOnline();

  return useQuery({
    queryKey: ['file', fileId],
    queryFn: async () => fileSystem.getFileUri(await files.fetchFile(fileId)),
    staleTime: Infinity,
    refetchInterval: ({ state }) =>
      isOnline && state.status === 'error' && RETRY_INTERVAL_MS * state.errorUpdateCount,
  });
}
