import { useRef } from 'react';

import type { BodyRecord } from '@/api/types';
import { useAccount } from '@/features/account/AccountContext';
import { useServices } from '@/services/ServicesContext';

import { buildBodyRecord } from './bodyRecords';

interface ManualWeight {
  weightKg: number;
  heightCm: number;
  measuredAtMs: number;
}

/**
 * Returns a function that saves a form's weight, or no weight if it is null. A failed attempt may
 * have uploaded its record, and records are immutable, so a retry deletes it and uses a new id.
 */
export function useSaveManualWeight(): (weight: ManualWeight | null) => Promise<void> {
  const { bodyRecords } = useAccount();
  const { generateId } = useServices();
  const attemptedRecordRef = useRef<BodyRecord | null>(null);

  return async (weight) => {
    if (attemptedRecordRef.current) await bodyRecords.remove(attemptedRecordRef.current);
    const record = weight && buildBodyRecord({ ...weight, id: generateId(), source: 'manual' });
    attemptedRecordRef.current = record;
    if (record) await bodyRecords.add(record);
  };
}
