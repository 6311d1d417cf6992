import type { UseQueryResult } from '@tanstack/react-query';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';

import { getErrorMessage } from '@/api/errorMessages';
import { Banner } from '@/components/Banner';
import { Skeleton } from '@/components/Skeleton';
import { StateView } from '@/components/StateView';

const SKELETON_HEIGHTS = [150, 150, 150];

interface CatalogueStateProps {
  query: UseQueryResult;
  noun: 'classes' | 'plans';
}

/** Shown above cached data whose latest fetch failed. */
export function OfflineBanner({ query, noun }: CatalogueStateProps): ReactElement | null {
  if (!query.isRefetchError) return null;
  return (
    <Banner
      variant="offline"
      message={`You’re offline. Showing saved ${noun}.`}
      action={{ label: 'Retry', onPress: () => void query.refetch() }}
    />
  );
}

/** The loading or error state of a query that has no data. */
export function CatalogueFallback({ query, noun }: CatalogueStateProps): ReactElement {
  if (!query.isError) return <Skeleton heights={SKELETON_HEIGHTS} label={`Loading ${noun}`} />;
  return (
    <StateView
      icon={CloudOff}
      tone="warning"
      title={`We couldn’t load the ${noun}`}
      message={getErrorMessage(query.error)}
      action={{ label: 'Try again', onPress: () => void query.refetch() }}
    />
  );
}
