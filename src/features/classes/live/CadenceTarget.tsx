import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Column } from '@/components/Stack';
import { Text } from '@/components/Text';
import { useLiveWorkout } from '@/features/recording/useLiveWorkout';
import { createStyleHook } from '@/theme/createStyleHook';

import { describeCadence, findLivePosition, getCadenceDeviation } from './classTargets';

/** The gauge spans this many tolerances to each side of the target. */
const MAX_DEVIATION = 4;

/** The actual cadence as a marker against the target band. */
export function CadenceTarget(): ReactElement {
  const styles = useStyles();
  const target = useLiveWorkout((workout) => findLivePosition(workout)?.current.targetCadence);
  const cadence = useLiveWorkout(({ readings }) => readings.cadence);
  if (!target) return <Text variant="caption">Your own pace</Text>;

  const deviation = cadence === undefined ? null : getCadenceDeviation(cadence, target);
  const position = Math.min(Math.max((deviation ?? 0) / MAX_DEVIATION, -1), 1);
  const advice = describeCadence(cadence, target);
  return (
    <Column gap="xs">
      <View aria-hidden style={styles.gauge}>
        <View style={styles.track}>
          <View style={styles.band} />
        </View>
        {deviation !== null && <View style={[styles.marker, { left: `${50 + position * 48}%` }]} />}
      </View>
      <Text variant="captionStrong" tone={advice.tone}>
        {advice.text}
      </Text>
    </Column>
  );
}

const useStyles = createStyleHook(({ colors, radii, spacing }) => ({
  gauge: { justifyContent: 'center', height: spacing.md + spacing.xxs },
  track: {
    alignItems: 'center',
    height: radii.xs,
    borderRadius: radii.xs,
    backgroundColor: colors.separator,
  },
  band: {
    width: `${100 / MAX_DEVIATION}%`,
    height: '100%',
    borderRadius: radii.xs,
    backgroundColor: colors.cadence,
  },
  marker: {
    position: 'absolute',
    width: spacing.xs,
    height: '100%',
    marginLeft: -spacing.xxs,
    borderRadius: radii.xs,
    backgroundColor: colors.text,
  },
}));
