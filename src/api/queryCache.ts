import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient } from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSubscribe,
} from '@tanstack/react-query-persist-client';

import type { Cancel } from '@/services/clock';
import type { JsonStorage } from '@/storage/JsonStorage';

const STALE_TIME_MS = 60_000;

/** Spread into a query's options to keep its data on the phone for offline use. */
export const CACHED_OFFLINE = { gcTime: Infinity, meta: { isPersisted: true } };

/** Server data that the app only reads: classes, plans, manuals and leaderboards. */
export class QueryCache {
  readonly client = new QueryClient({
    defaultOptions: {
      // A failed fetch reports its error at once and keeps the data, for the offline banner.
      queries: { networkMode: 'always', retry: false, staleTime: STALE_TIME_MS },
      mutations: { networkMode: 'always' },
    },
  });
  private stopPersisting: Cancel | null = null;

  constructor(private readonly storage: JsonStorage) {}

  async load(): Promise<void> {
    const persister = createAsyncStoragePersister({
      key: 'queries',
      storage: {
        // An unreadable cache is only fetched again; it must not stop the launch.
        getItem: (key) => this.storage.read<string>(key).catch(() => null),
        // The persister throttles, so a write can arrive after the account was closed.
        setItem: async (key, value) => this.stopPersisting && this.storage.write(key, value),
        removeItem: (key) => this.storage.remove(key),
      },
    });
    const options = { queryClient: this.client, persister };
    await persistQueryClientRestore({
      ...options,
      maxAge: Infinity,
      hydrateOptions: { defaultOptions: { queries: { gcTime: Infinity } } },
    });
    this.stopPersisting = persistQueryClientSubscribe({
      ...options,
      dehydrateOptions: {
        shouldDehydrateQuery: (query) =>
          query.meta?.isPersisted === true && query.state.data !== undefined,
      },
    });
  }

  refresh(): Promise<void> {
    return this.client.refetchQueries({ type: 'active', stale: true }, { cancelRefetch: false });
  }

  dispose(): void {
    this.stopPersisting?.();
    this.stopPersisting = null;
    this.client.clear();
  }
}
