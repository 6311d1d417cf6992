import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Column, Row } from '@/components/Stack';
import { createStyleHook } from '@/theme/createStyleHook';
import { useTheme } from '@/theme/ThemeProvider';

import { DAYS_PER_WEEK } from './planSchedule';
import type { PlanView } from './planView';

const MIN_OPACITY = 0.45;

/** One column per week and one block per workout, in its equipment's colour. Decorative. */
export function PlanCover({ plan: { enrollment, days } }: { plan: PlanView }): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const weeks = Array.from({ length: enrollment.weeks }, (_, index) => index + 1);
  return (
    <Row aria-hidden gap="xs" align="flex-end">
      {weeks.map((week) => (
        <Column
          key={week}
          gap="xs"
          flex={1}
          style={{ opacity: MIN_OPACITY + ((1 - MIN_OPACITY) * week) / weeks.length }}
        >
          {days
            .filter(({ dayNumber }) => Math.ceil(dayNumber / DAYS_PER_WEEK) === week)
            .map(({ dayNumber, setup }) => (
              <View
                key={dayNumber}
                style={[styles.workout, { backgroundColor: colors[setup.equipment] }]}
              />
            ))}
        </Column>
      ))}
    </Row>
  );
}

const useStyles = createStyleHook(({ radii, spacing }) => ({
  workout: { height: spacing.sm, borderRadius: radii.xs },
}));
