import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import type { BodyRecord } from '@/api/types';
import { useAccount } from '@/features/account/AccountContext';

import { getDayStartMs } from './trend';

/** Returns the records of the last `rangeDays` days, followed by the newest older ones. */
export function useTrendRecords(rangeDays: number, nowMs: number): BodyRecord[] {
  const { bodyRecords } = useAccount();
  const { items } = useStore(bodyRecords.store);
  const [rangeRecords, setRangeRecords] = useState<BodyRecord[]>([]);
  const sinceMs = getDayStartMs(nowMs, rangeDays - 1);

  useEffect(() => {
    void bodyRecords.listSince(sinceMs).then(setRangeRecords);
  }, [bodyRecords, items, sinceMs]);

  // Both lists start at the newest record, so the longer one contains the other.
  return rangeRecords.length > items.length ? rangeRecords : items;
}
