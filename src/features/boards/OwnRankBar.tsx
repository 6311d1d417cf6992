import EyeOff from 'lucide-react-native/icons/eye-off';
import type { ReactElement } from 'react';

import type { Leaderboard } from '@/api/types';
import { Icon } from '@/components/Icon';
import { Metric } from '@/components/Metric';
import { Column, Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { useProfile } from '@/features/account/AccountContext';
import { createStyleHook } from '@/theme/createStyleHook';
import { joinQuantity } from '@/units/quantities';

import { describeStanding, type FormatValue } from './boardText';
import { JoinButton } from './JoinButton';

type OwnRankBarProps = { board: Leaderboard; formatValue: FormatValue };

export function OwnRankBar({ board, formatValue }: OwnRankBarProps): ReactElement {
  const styles = useStyles();
  const { leaderboardOptIn } = useProfile();
  const { rank, value } = board.ownEntry;
  const quantity = formatValue(value);
  const valueText = joinQuantity(quantity);

  if (!leaderboardOptIn) {
    return (
      <Row style={[styles.bar, styles.optedOut]}>
        <Row accessible aria-label={`Your total: ${valueText}. Only you see this`} flex={1}>
          <Icon icon={EyeOff} tone="textSecondary" />
          <Column gap="xxs" flex={1}>
            <Metric size="small" value={quantity} />
            <Text variant="caption">Only you see your total</Text>
          </Column>
        </Row>
        <JoinButton />
      </Row>
    );
  }

  const standing = describeStanding(board, formatValue);
  return (
    <Row
      accessible
      aria-label={`Your rank: ${rank ?? 'none'}, ${valueText}. ${standing}`}
      gap="lg"
      style={styles.bar}
    >
      {rank !== null && (
        <Text variant="numberMedium" tone="onFill">
          {rank}
        </Text>
      )}
      <Column flex={1} style={styles.description}>
        <Text variant="bodyStrong" tone="onFill">
          You
        </Text>
        <Text variant="caption" tone="onFill">
          {standing}
        </Text>
      </Column>
      <Metric size="small" tone="onFill" value={quantity} />
    </Row>
  );
}

const useStyles = createStyleHook(({ colors, radii, sizes, spacing }) => ({
  bar: {
    minHeight: sizes.largeButton,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.sm,
    borderRadius: radii.md,
    backgroundColor: colors.accentFill,
  },
  optedOut: { paddingRight: spacing.md, backgroundColor: colors.highlight },
  description: { gap: 0 },
}));
