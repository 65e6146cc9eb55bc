import { useCallback, useState } from 'react';
import type { Position } from '../../domain/records/fieldSchemas';
import { usePlatform } from './useServices';

export type PositionFailure = 'denied' | 'unavailable';

/** requestPosition asks for the permission, then for one fix. It resolves to null and sets failure otherwise. */
export function useCurrentPosition() {
  const { permissions, location } = usePlatform();
  const [failure, setFailure] = useState<PositionFailure | null>(null);

  const requestPosition = useCallback(async (): Promise<Position | null> => {
    setFailure(null);
    try {
      if (await permissions.requestPermission('location')) {
        return await location.getCurrentPosition();
      }
      setFailure('denied');
    } catch {
      setFailure('unavailable');
    }
    return null;
  }, [permissions, location]);

  return { requestPosition, failure };
}
