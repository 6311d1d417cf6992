import { useEffect, useState } from 'react';

import type { CastDevice } from '@/services/castGateway';
import { useServices } from '@/services/ServicesContext';

const SEARCH_TIMEOUT_MS = 8000;

export interface CastDiscovery {
  /** Sorted by name. Devices still appear after the search has timed out. */
  devices: CastDevice[];
  hasTimedOut: boolean;
  restartSearch: () => void;
}

/** Searches for TVs while the component is mounted. */
export function useCastDiscovery(): CastDiscovery {
  const { cast, clock } = useServices();
  const [devices, setDevices] = useState<CastDevice[]>([]);
  const [searchIndex, setSearchIndex] = useState(0);
  const [timedOutIndex, setTimedOutIndex] = useState<number | null>(null);

  useEffect(() => {
    const stopDiscovery = cast.startDiscovery(setDevices);
    const cancelTimeout = clock.setTimeout(() => setTimedOutIndex(searchIndex), SEARCH_TIMEOUT_MS);
    return () => {
      stopDiscovery();
      cancelTimeout();
    };
  }, [cast, clock, searchIndex]);

  return {
    devices: [...devices].sort((first, second) => first.name.localeCompare(second.name)),
    hasTimedOut: timedOutIndex === searchIndex,
    restartSearch: () => setSearchIndex(searchIndex + 1),
  };
}
