import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { createStyleHook } from '@/theme/createStyleHook';
import { formatWeekdayInitial } from '@/units/dates';

import { DayMarker } from './DayMarker';
import { STATUS_NAMES } from './planLabels';
import { DAYS_PER_WEEK, getCurrentWeek } from './planSchedule';
import type { PlanView, PlanViewDay } from './planView';
import { addDays, convertToLocalTimeMs } from './trainingDate';

const DAY_INDEXES = Array.from({ length: DAYS_PER_WEEK }, (_, index) => index);

interface PlanCalendarProps {
  plan: PlanView;
  /** The week numbers to draw, from 1. */
  weeks: number[];
  onSelectDay?: (day: PlanViewDay) => void;
}

/** One row per plan week. The first column is the weekday on which the plan starts. */
export function PlanCalendar({ plan, weeks, onSelectDay }: PlanCalendarProps): ReactElement {
  const styles = useStyles();
  const { enrollment, days, today } = plan;
  const currentWeekOffset = (getCurrentWeek(enrollment, today) - 1) * DAYS_PER_WEEK;

  function renderCell(week: number, dayIndex: number): ReactElement {
    const day = days.find(({ planDay }) => planDay.week === week && planDay.day === dayIndex + 1);
    const props = { style: styles.cell, children: <DayMarker day={day} /> };
    if (!day) return <View key={dayIndex} {...props} />;
    const label = `Day ${day.dayNumber}, ${day.setup.title}: ${STATUS_NAMES[day.status]}`;
    return onSelectDay ? (
      <Touchable key={dayIndex} aria-label={label} onPress={() => onSelectDay(day)} {...props} />
    ) : (
      <View key={dayIndex} role="img" aria-label={label} {...props} />
    );
  }

  return (
    <View style={styles.calendar}>
      <View aria-hidden style={styles.week}>
        {DAY_INDEXES.map((dayIndex) => {
          const date = addDays(enrollment.startDate, currentWeekOffset + dayIndex);
          return (
            <Text
              key={dayIndex}
              variant={date === today ? 'captionStrong' : 'caption'}
              tone={date === today ? 'accent' : 'textSecondary'}
              align="center"
              style={styles.weekday}
            >
              {formatWeekdayInitial(convertToLocalTimeMs(date))}
            </Text>
          );
        })}
      </View>
      {weeks.map((week) => (
        <View key={week} style={styles.week}>
          {DAY_INDEXES.map((dayIndex) => renderCell(week, dayIndex))}
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyleHook(({ sizes, spacing }) => ({
  // The negative margin keeps seven cells at the size of a touch target on a 360-point screen.
  calendar: { gap: spacing.xs, marginHorizontal: -spacing.sm },
  week: { flexDirection: 'row' },
  weekday: { flex: 1 },
  cell: { flex: 1, alignItems: 'center', justifyContent: 'center', height: sizes.touchTarget },
}));
