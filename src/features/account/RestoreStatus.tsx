import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement, ReactNode } from 'react';
import { useStore } from 'zustand';

import { hasErrorCode } from '@/api/ApiError';
import { getErrorMessage } from '@/api/errorMessages';
import { Banner } from '@/components/Banner';
import { Skeleton } from '@/components/Skeleton';
import { StateView } from '@/components/StateView';

import { useAccount } from './AccountContext';

const WORDING = {
  workouts: { noun: 'workouts', failureTitle: 'Your history didn’t load' },
  bodyRecords: { noun: 'weigh-ins', failureTitle: 'Your weigh-ins didn’t load' },
};

type TimelineName = keyof typeof WORDING;

/** Says, above a list of records, when the list may be incomplete. */
export function RestoreBanner({ timeline }: { timeline: TimelineName }): ReactElement | null {
  const account = useAccount();
  const { isRestored, error } = useStore(account[timeline].restoreStore);
  const { noun } = WORDING[timeline];

  if (!error)
    return isRestored ? null : (
      <Banner variant="info" message={`Restoring your earlier ${noun}…`} />
    );
  const cause = hasErrorCode(error, 'unreachable')
    ? 'You’re offline.'
    : 'We can’t reach Homestretch.';
  return (
    <Banner
      variant="offline"
      message={`${cause} Showing the ${noun} on this phone.`}
      action={{ label: 'Retry', onPress: () => void account.refresh() }}
    />
  );
}

interface RestorePlaceholderProps {
  timeline: TimelineName;
  skeletonHeights: number[];
  /** Shown once the server has confirmed that there are no records. */
  emptyState: ReactElement;
  /** Actions that still work when the restore has failed. */
  offlineActions?: ReactNode;
}

/** Stands in for a list that has no records on this phone. */
export function RestorePlaceholder({
  timeline,
  skeletonHeights,
  emptyState,
  offlineActions,
}: RestorePlaceholderProps): ReactElement {
  const account = useAccount();
  const { isRestored, error } = useStore(account[timeline].restoreStore);
  const { noun, failureTitle } = WORDING[timeline];

  if (isRestored) return emptyState;
  if (!error) return <Skeleton heights={skeletonHeights} label={`Restoring your ${noun}`} />;
  return (
    <StateView
      icon={CloudOff}
      tone="warning"
      title={failureTitle}
      message={getErrorMessage(error)}
      action={{ label: 'Try again', onPress: () => void account.refresh() }}
    >
      {offlineActions}
    </StateView>
  );
}
