import type { ReactElement } from 'react';

import type { StrengthSet } from '@/api/types';
import { Card } from '@/components/Card';
import { SectionHeading } from '@/components/SectionHeading';
import { Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { useProfile } from '@/features/account/AccountContext';
import { formatCount, formatLoad, joinQuantity } from '@/units/quantities';

/** One card per exercise, in the order of each exercise's first set. */
export function StrengthSets({ sets }: { sets: StrengthSet[] }): ReactElement | null {
  const { weightUnit } = useProfile();
  const exercises = [...new Set(sets.map((set) => set.exercise))];
  if (exercises.length === 0) return null;
  return (
    <>
      <SectionHeading title="Exercises" />
      {exercises.map((exercise) => (
        <Card key={exercise}>
          <Text variant="subheading">{exercise}</Text>
          {sets
            .filter((set) => set.exercise === exercise)
            .map(({ reps, loadKg }, index) => (
              <Row key={index} accessible justify="space-between">
                <Text tone="textSecondary">{`Set ${index + 1}`}</Text>
                <Text variant="bodyStrong">
                  {loadKg > 0
                    ? `${reps} × ${joinQuantity(formatLoad(loadKg, weightUnit))}`
                    : joinQuantity(formatCount(reps, 'rep'))}
                </Text>
              </Row>
            ))}
        </Card>
      ))}
    </>
  );
}
