import { useEffect, type ReactElement } from 'react';
import { useStore } from 'zustand';

import { Card } from '@/components/Card';
import { BarChart } from '@/components/charts/BarChart';
import { Metric } from '@/components/Metric';
import { Row } from '@/components/Stack';
import { useAccount, useProfile } from '@/features/account/AccountContext';
import { formatWeekday, formatWeekdayInitial } from '@/units/dates';
import { formatDistance, formatDuration, formatNumber, joinQuantity } from '@/units/quantities';

import { summarizeWeek } from './weekSummary';

export function WeekCard({ nowMs }: { nowMs: number }): ReactElement {
  const { workouts } = useAccount();
  const { distanceUnit } = useProfile();
  const items = useStore(workouts.store, (state) => state.items);
  const week = summarizeWeek(items, nowMs);

  useEffect(() => {
    // The week can continue past the pages that are loaded.
    if (week.workoutCount === items.length) void workouts.loadMore();
  }, [items.length, week.workoutCount, workouts]);

  const dayTexts = week.days
    .filter(({ durationSec }) => durationSec > 0)
    .map(
      ({ date, durationSec }) =>
        `${formatWeekday(date)} ${joinQuantity(formatDuration(durationSec))}`,
    );
  return (
    <Card>
      <Row wrap justify="space-between">
        <Metric label="This week" value={formatNumber(week.durationSec / 60, 'min')} />
        <Metric label="Workouts" value={formatNumber(week.workoutCount)} />
        <Metric label="Distance" value={formatDistance(week.distanceM, distanceUnit)} />
      </Row>
      <BarChart
        bars={week.days.map(({ date, durationSec, isToday }) => ({
          label: formatWeekdayInitial(date),
          value: durationSec,
          isCurrent: isToday,
        }))}
        summary={`Active time this week: ${dayTexts.join(', ') || 'none yet'}`}
      />
    </Card>
  );
}
