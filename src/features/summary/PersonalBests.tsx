import Award from 'lucide-react-native/icons/award';
import type { ReactElement } from 'react';
import Animated, { ZoomIn } from 'react-native-reanimated';

import type { Equipment } from '@/api/types';
import { Card } from '@/components/Card';
import { IconBadge } from '@/components/IconBadge';
import { ListRow } from '@/components/ListRow';
import { Metric } from '@/components/Metric';
import { RowGroup } from '@/components/RowGroup';
import { SectionHeading } from '@/components/SectionHeading';
import { Column, Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { useProfile } from '@/features/account/AccountContext';
import type { PersonalBest } from '@/features/personalBests/progressions';
import { durationsMs } from '@/theme/tokens';
import { DEVICE_KIND_NAMES } from '@/units/equipment';
import {
  formatClock,
  formatDistance,
  formatLoad,
  formatNumber,
  joinQuantity,
  type Quantity,
} from '@/units/quantities';

import type { UnitPreferences } from './workoutTotals';

const CATEGORY_TEXTS = {
  distance: { name: 'Longest distance', newBestTitle: 'New best distance' },
  duration: { name: 'Longest workout', newBestTitle: 'Your longest workout yet' },
  power: { name: '20-minute power', newBestTitle: 'New best 20-minute power' },
};

function getCategoryTexts({ kind, exercise = '' }: PersonalBest): {
  name: string;
  newBestTitle: string;
} {
  return kind === 'load'
    ? { name: exercise, newBestTitle: `New best: ${exercise}` }
    : CATEGORY_TEXTS[kind];
}

function formatResult({ kind }: PersonalBest, value: number, units: UnitPreferences): Quantity {
  switch (kind) {
    case 'distance':
      return formatDistance(value, units.distanceUnit);
    case 'duration':
      return [{ value: formatClock(value) }];
    case 'power':
      return formatNumber(value, 'W');
    case 'load':
      return formatLoad(value, units.weightUnit);
  }
}

/** The bests that a workout set when it was recorded. */
export function NewBestsCard({ bests }: { bests: PersonalBest[] }): ReactElement | null {
  const profile = useProfile();
  const improvements = bests.flatMap((best) => {
    if (best.previousValue === null) return [];
    const [current, previous] = [best.value, best.previousValue].map((value) =>
      joinQuantity(formatResult(best, value, profile)),
    );
    // A gain below the displayed precision would read "9.86 km, up from 9.86 km".
    if (current === previous) return [];
    const title = getCategoryTexts(best).newBestTitle;
    return [{ title, detail: `${current}, up from ${previous}` }];
  });
  if (improvements.length === 0) return null;
  return (
    <Card tint="energy">
      {improvements.map(({ title, detail }) => (
        <Row key={title} accessible>
          <Animated.View entering={ZoomIn.delay(durationsMs.standard)}>
            <IconBadge icon={Award} tone="energy" />
          </Animated.View>
          <Column gap="xxs" flex={1}>
            <Text variant="bodyStrong">{title}</Text>
            <Text variant="caption">{detail}</Text>
          </Column>
        </Row>
      ))}
    </Card>
  );
}

/** The current bests on one kind of equipment. */
export function CurrentBests({
  bests,
  equipment,
}: {
  bests: PersonalBest[];
  equipment: Equipment;
}): ReactElement | null {
  const profile = useProfile();
  if (bests.length === 0) return null;
  return (
    <>
      <SectionHeading title="Personal bests" detail={DEVICE_KIND_NAMES[equipment]} />
      <RowGroup>
        {bests.map((best) => (
          <ListRow
            key={best.categoryId}
            title={getCategoryTexts(best).name}
            trailing={<Metric size="small" value={formatResult(best, best.bestValue, profile)} />}
          />
        ))}
      </RowGroup>
    </>
  );
}
