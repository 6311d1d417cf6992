import { useQuery } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';

import { Banner } from '@/components/Banner';
import { ListScreen } from '@/components/ListScreen';
import { RowGroupItem } from '@/components/RowGroup';
import { SegmentedControl } from '@/components/SegmentedControl';
import { Text } from '@/components/Text';
import { useAccount, useProfile } from '@/features/account/AccountContext';
import { useIsCompact } from '@/features/live/useIsCompact';
import { useCurrentTime } from '@/services/useCurrentTime';

import { BoardPlaceholder } from './BoardPlaceholder';
import { createValueFormatter, describeOfflineBoard, describePeriod } from './boardText';
import { ClassPicker } from './ClassPicker';
import { EntryRow } from './EntryRow';
import {
  createClassBoardsQuery,
  createLeaderboardQuery,
  reloadLeaderboards,
} from './leaderboardQueries';
import { OwnRankBar } from './OwnRankBar';
import { Podium, PODIUM_SIZE } from './Podium';
import { useClassSelection } from './useClassSelection';
import { useLiveLeaderboards } from './useLiveLeaderboards';

const CATEGORIES = [
  { value: 'distance', label: 'Distance' },
  { value: 'minutes', label: 'Minutes' },
  { value: 'classes', label: 'Classes' },
] as const;

type Category = (typeof CATEGORIES)[number]['value'];

const EMPTY_BOARD_MESSAGES: Record<Category, string> = {
  distance: 'Ride, row, ski or stride to take the lead.',
  minutes: 'Any workout takes the lead.',
  classes: 'Finish this class to take the lead.',
};

export function BoardsScreen(): ReactElement {
  const { api, queryClient } = useAccount();
  const { distanceUnit } = useProfile();
  const nowMs = useCurrentTime();
  const isCompact = useIsCompact();
  const [category, setCategory] = useState<Category>('distance');

  const classesQuery = useQuery(createClassBoardsQuery(api));
  const classSelection = useClassSelection(classesQuery.data);
  const selection = category === 'classes' ? classSelection : null;
  const boardId = category === 'classes' ? selection?.boardId : category;
  const boardQuery = useQuery({
    ...createLeaderboardQuery(api, boardId ?? ''),
    enabled: !!boardId,
  });
  useLiveLeaderboards();

  const board = boardQuery.data;
  const entries = board?.entries ?? [];
  // A short window has no room for both the class picker and the podium.
  const hasPodium = entries.length > 0 && !(isCompact && selection);
  const rows = hasPodium ? entries.slice(PODIUM_SIZE) : entries;
  const hasOwnRankBar = board && (entries.length > 0 || board.ownEntry.value > 0);
  const formatValue = createValueFormatter(board?.unit ?? 'm', distanceUnit);

  return (
    <ListScreen
      title="Leaderboards"
      onRefresh={() => reloadLeaderboards(queryClient)}
      listHeader={
        <>
          <SegmentedControl
            label="Board"
            options={CATEGORIES}
            value={category}
            onChange={setCategory}
          />
          {board && boardQuery.error && (
            <Banner
              variant="offline"
              message={describeOfflineBoard(boardQuery.dataUpdatedAt, nowMs)}
            />
          )}
          {selection && <ClassPicker selection={selection} />}
          {board && (
            <Text variant="caption">
              {describePeriod(board, selection?.isSeason ?? false, nowMs)}
            </Text>
          )}
          {hasPodium && <Podium entries={entries} formatValue={formatValue} />}
        </>
      }
      items={rows}
      getKey={(_, index) => String(index)}
      renderItem={({ item, index }) => (
        <RowGroupItem isFirst={index === 0} isLast={index === rows.length - 1}>
          <EntryRow entry={item} formatValue={formatValue} />
        </RowGroupItem>
      )}
      emptyState={
        entries.length > 0 ? null : boardId ? (
          <BoardPlaceholder
            query={boardQuery}
            emptyTitle="No one on this board yet"
            emptyMessage={EMPTY_BOARD_MESSAGES[category]}
            classId={selection?.selected.classId}
          />
        ) : (
          <BoardPlaceholder
            query={classesQuery}
            emptyTitle="No class boards yet"
            emptyMessage="Each new cardio class gets its own board."
          />
        )
      }
      footer={hasOwnRankBar && <OwnRankBar board={board} formatValue={formatValue} />}
    />
  );
}
