import type { ReactElement } from 'react';

import type { LeaderboardEntry } from '@/api/types';
import { Metric } from '@/components/Metric';
import { Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { createStyleHook } from '@/theme/createStyleHook';

import { Avatar } from './Avatar';
import { describeEntry, formatEntryName, type FormatValue } from './boardText';

type EntryRowProps = { entry: LeaderboardEntry; formatValue: FormatValue };

export function EntryRow({ entry, formatValue }: EntryRowProps): ReactElement {
  const styles = useStyles();
  const tone = entry.isOwn ? 'accent' : 'text';
  return (
    <Row accessible aria-label={describeEntry(entry, formatValue)} style={styles.row}>
      <Text variant="caption" style={styles.rank}>
        {entry.rank}
      </Text>
      <Avatar entry={entry} size="small" />
      <Text variant="bodyStrong" tone={tone} numberOfLines={1} style={styles.name}>
        {formatEntryName(entry)}
      </Text>
      <Metric size="small" tone={tone} value={formatValue(entry.value)} />
    </Row>
  );
}

const useStyles = createStyleHook(({ sizes, spacing }) => ({
  row: { minHeight: sizes.row, paddingVertical: spacing.sm },
  rank: { minWidth: spacing.xl, fontVariant: ['tabular-nums'] },
  name: { flex: 1 },
}));
