import { useCallback, useEffect, useMemo, useState } from 'react';
import type { Position } from '../../../../domain/records/fieldSchemas';
import { TOWNS, type Town } from '../../../constants/towns';
import { useAccount } from '../../../hooks/useAccount';
import { useCurrentPosition } from '../../../hooks/useCurrentPosition';
import { usePlatform } from '../../../hooks/useServices';

const TOWN_KEY = 'finderTown';

export interface SearchOrigin {
  position: Position;
  /** null when position is the device's own. */
  townName: string | null;
}

function getTownOrigin({ name, lat, lng }: Town): SearchOrigin {
  return { position: { lat, lng }, townName: name };
}

/** The centre of a search: a selected town, else the device's position, else the town selected last time. */
export function useSearchOrigin() {
  const { queryCache } = useAccount();
  const { reportError } = usePlatform();
  const { requestPosition, failure } = useCurrentPosition();
  const [selectedTown, setSelectedTown] = useState<Town | null>(null);
  // undefined while locating; null when there is neither a position nor a stored town.
  const [detectedOrigin, setDetectedOrigin] = useState<SearchOrigin | null>();

  const detectOrigin = useCallback(async () => {
    setSelectedTown(null);
    setDetectedOrigin(undefined);
    const position = await requestPosition();
    if (position) {
      setDetectedOrigin({ position, townName: null });
      return;
    }
    const townId = await queryCache.getItem(TOWN_KEY).catch(reportError);
    const storedTown = TOWNS.find(town => town.id === townId);
    setDetectedOrigin(storedTown ? getTownOrigin(storedTown) : null);
  }, [queryCache, reportError, requestPosition]);

  useEffect(() => {
    detectOrigin();
  }, [detectOrigin]);

  function selectTown(town: Town) {
    setSelectedTown(town);
    queryCache.setItem(TOWN_KEY, town.id).catch(reportError);
  }

  const origin = useMemo(
    () => (selectedTown ? getTownOrigin(selectedTown) : detectedOrigin),
    [selectedTown, detectedOrigin],
  );
  return { origin, failure, selectTown, detectOrigin };
}
