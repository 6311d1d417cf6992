import Crown from 'lucide-react-native/icons/crown';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { LeaderboardEntry } from '@/api/types';
import { Icon } from '@/components/Icon';
import { Column, Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { createStyleHook } from '@/theme/createStyleHook';
import { sizes, spacing } from '@/theme/tokens';
import { joinQuantity } from '@/units/quantities';

import { Avatar } from './Avatar';
import { describeEntry, formatEntryName, type FormatValue } from './boardText';

export const PODIUM_SIZE = 3;
/** From left to right. */
const ENTRY_INDEXES = [1, 0, 2];

/** Depends on the rank, so that tied members stand equally high. */
function getStepHeight(rank: number): number {
  return sizes.touchTarget + (PODIUM_SIZE - rank) * spacing.xl;
}

type PodiumProps = { entries: LeaderboardEntry[]; formatValue: FormatValue };

export function Podium({ entries, formatValue }: PodiumProps): ReactElement {
  const styles = useStyles();
  return (
    <Row align="flex-end" gap="sm">
      {ENTRY_INDEXES.map((index) => {
        const entry = entries[index];
        return entry ? (
          <PodiumEntry key={index} entry={entry} formatValue={formatValue} />
        ) : (
          <Column key={index} flex={1}>
            <View style={[styles.step, styles.vacant, { height: getStepHeight(index + 1) }]} />
          </Column>
        );
      })}
    </Row>
  );
}

type PodiumEntryProps = { entry: LeaderboardEntry; formatValue: FormatValue };

function PodiumEntry({ entry, formatValue }: PodiumEntryProps): ReactElement {
  const styles = useStyles();
  const isLeader = entry.rank === 1;
  return (
    <Column
      accessible
      aria-label={describeEntry(entry, formatValue)}
      align="center"
      flex={1}
      gap="xxs"
    >
      {isLeader && <Icon icon={Crown} tone="energy" size="iconSmall" isFilled />}
      <Avatar entry={entry} size="large" />
      <Text variant="bodyStrong" align="center" numberOfLines={1} style={styles.name}>
        {formatEntryName(entry)}
      </Text>
      <Text variant="caption">{joinQuantity(formatValue(entry.value))}</Text>
      <View style={[styles.step, { minHeight: getStepHeight(entry.rank) }]}>
        <Text variant="numberMedium" tone={isLeader ? 'energy' : 'accent'} align="center">
          {entry.rank}
        </Text>
      </View>
    </Column>
  );
}

const useStyles = createStyleHook(({ colors, radii }) => ({
  name: { alignSelf: 'stretch', paddingTop: spacing.xxs },
  step: {
    alignSelf: 'stretch',
    marginTop: spacing.xs,
    paddingTop: spacing.xs,
    borderRadius: radii.xs,
    borderTopLeftRadius: radii.sm,
    borderTopRightRadius: radii.sm,
    backgroundColor: colors.highlight,
  },
  vacant: { backgroundColor: colors.inset },
}));
