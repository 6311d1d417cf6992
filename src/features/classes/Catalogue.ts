import type { QueryClient } from '@tanstack/react-query';

import type { ApiClient } from '@/api/ApiClient';
import { CACHED_OFFLINE } from '@/api/queryCache';
import type { ClassItem, Plan } from '@/api/types';
import type { Cancel } from '@/services/clock';

interface CatalogueQuery<Item> {
  queryKey: string[];
  queryFn: () => Promise<Item[]>;
}

/** The published classes and plans. Both are prefetched, so that they are available offline. */
export class Catalogue {
  readonly classesQuery: CatalogueQuery<ClassItem>;
  readonly plansQuery: CatalogueQuery<Plan>;

  constructor(
    api: ApiClient,
    private readonly queryClient: QueryClient,
  ) {
    this.classesQuery = {
      ...CACHED_OFFLINE,
      queryKey: ['classes'],
      queryFn: () => api.get('/classes'),
    };
    this.plansQuery = { ...CACHED_OFFLINE, queryKey: ['plans'], queryFn: () => api.get('/plans') };
  }

  async refresh(): Promise<void> {
    await Promise.all([
      this.queryClient.prefetchQuery(this.classesQuery),
      this.queryClient.prefetchQuery(this.plansQuery),
    ]);
  }

  /** Empty until the first fetch on this phone has succeeded. */
  getClasses(): ClassItem[] {
    return this.queryClient.getQueryData(this.classesQuery.queryKey) ?? [];
  }

  /** Calls `listener` after each successful fetch of any query. */
  subscribeToFetches(listener: () => void): Cancel {
    return this.queryClient.getQueryCache().subscribe((event) => {
      if (event.type === 'updated' && event.action.type === 'success') listener();
    });
  }
}
