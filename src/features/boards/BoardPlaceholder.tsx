import { router } from 'expo-router';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactElement } from 'react';

import { getErrorMessage } from '@/api/errorMessages';
import { Skeleton } from '@/components/Skeleton';
import { StateView } from '@/components/StateView';
import { sizes } from '@/theme/tokens';

const SKELETON_HEIGHTS = [4 * sizes.row, sizes.row, sizes.row, sizes.row];

type BoardPlaceholderProps = {
  /** The query that the screen depends on. With data, that data is empty. */
  query: { data: unknown; error: unknown; refetch: () => Promise<unknown> };
  emptyTitle: string;
  emptyMessage: string;
  /** The class that the empty state leads to. */
  classId?: string;
};

/** The loading, error or empty state of a board. */
export function BoardPlaceholder({
  query,
  emptyTitle,
  emptyMessage,
  classId,
}: BoardPlaceholderProps): ReactElement {
  if (query.data) {
    return (
      <StateView
        icon={Trophy}
        title={emptyTitle}
        message={emptyMessage}
        action={
          classId
            ? { label: 'View class', onPress: () => router.push(`/classes/${classId}`) }
            : { label: 'Find a workout', onPress: () => router.navigate('/train') }
        }
      />
    );
  }
  if (!query.error) return <Skeleton heights={SKELETON_HEIGHTS} label="Loading the board" />;
  return (
    <StateView
      icon={CloudOff}
      tone="warning"
      title="We couldn’t load this board"
      message={getErrorMessage(query.error)}
      action={{ label: 'Try again', onPress: () => void query.refetch() }}
    />
  );
}
