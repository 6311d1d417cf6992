import type { QueryKey } from '@tanstack/react-query';

import type { ApiClient } from '@/api/ApiClient';
import { hasErrorCode } from '@/api/ApiError';
import { CACHED_OFFLINE } from '@/api/queryCache';
import type { Manual } from '@/api/types';

async function fetchManual(api: ApiClient, model: string): Promise<Manual | null> {
  try {
    return await api.get('/manuals/{model}', { path: { model } });
  } catch (error) {
    if (hasErrorCode(error, 'not_found')) return null;
    throw error;
  }
}

/** The data is null when the model has no manual, so that this answer is cached too. */
export function createManualQuery(
  api: ApiClient,
  model: string | null,
): { queryKey: QueryKey; queryFn: () => Promise<Manual | null> } {
  return {
    ...CACHED_OFFLINE,
    queryKey: ['manual', model],
    queryFn: async () => (model === null ? null : fetchManual(api, model)),
  };
}
