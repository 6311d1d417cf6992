import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import type { WorkoutSession } from '@/api/types';
import { Card } from '@/components/Card';
import { Metric } from '@/components/Metric';
import { Separator } from '@/components/RowGroup';
import { Text } from '@/components/Text';
import { useProfile } from '@/features/account/AccountContext';
import { createStyleHook } from '@/theme/createStyleHook';

import { getCalorieNote, listTotals } from './workoutTotals';

const HEADLINE_COUNT = 2;
/** Window width, in units of the font scale, below which three totals do not fit side by side. */
const MIN_THREE_COLUMN_WIDTH = 375;

export function TotalsCard({ workout }: { workout: WorkoutSession }): ReactElement {
  const styles = useStyles();
  const { width, fontScale } = useWindowDimensions();
  const totals = listTotals(workout, useProfile());
  const calorieNote = getCalorieNote(workout);
  const columnStyle = width / fontScale < MIN_THREE_COLUMN_WIDTH ? styles.half : styles.third;
  return (
    <Card tint={workout.equipment}>
      <View style={styles.grid}>
        {totals.slice(0, HEADLINE_COUNT).map((total) => (
          <Metric key={total.label} {...total} size="large" style={styles.half} />
        ))}
      </View>
      <Separator />
      <View style={styles.grid}>
        {totals.slice(HEADLINE_COUNT).map((total) => (
          <Metric key={total.label} {...total} style={columnStyle} />
        ))}
      </View>
      {calorieNote && <Text variant="caption">{calorieNote}</Text>}
    </Card>
  );
}

const useStyles = createStyleHook(({ spacing }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.md },
  // A total that outgrows its column wraps instead of being cut off.
  half: { minWidth: '50%', paddingRight: spacing.lg },
  third: { minWidth: '33.3%', paddingRight: spacing.xxs },
}));
