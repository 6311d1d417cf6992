import type { ReactElement } from 'react';

import type { ClassItem } from '@/api/types';
import { Card } from '@/components/Card';
import { SegmentProfile } from '@/components/charts/SegmentProfile';
import { Metric } from '@/components/Metric';
import { Row } from '@/components/Stack';
import { EQUIPMENT_TERMS } from '@/units/equipment';
import type { Quantity } from '@/units/quantities';

import { buildSegmentProfile } from './segments';

function formatRange(values: (number | null)[], unit?: string): Quantity | null {
  const numbers = values.filter((value) => value !== null);
  if (numbers.length === 0) return null;
  const bounds = new Set([Math.min(...numbers), Math.max(...numbers)]);
  return [{ value: [...bounds].join('–'), unit }];
}

/** The class's profile and the range of each target. */
export function ClassOverview({ classItem }: { classItem: ClassItem }): ReactElement {
  const { equipment, segments } = classItem;
  const { cadenceLabel, cadenceUnit } = EQUIPMENT_TERMS[equipment];
  const exercises = segments.flatMap(({ exercise }) => exercise ?? []);
  const cadences = segments.map(({ targetCadence }) => targetCadence);
  const resistances = segments.map(({ targetResistance }) => targetResistance);
  const targets = {
    [cadenceLabel]: formatRange(cadences, cadenceUnit),
    Resistance: formatRange(resistances, '%'),
    Exercises: exercises.length > 0 && String(new Set(exercises).size),
    Sets: exercises.length > 0 && String(exercises.length),
    'Reps per set': formatRange(segments.map(({ targetReps }) => targetReps)),
  };
  return (
    <Card tint={equipment}>
      <SegmentProfile segments={buildSegmentProfile(classItem)} tone={equipment} height={96} />
      <Row>
        {Object.entries(targets).map(
          ([label, value]) =>
            value && <Metric key={label} label={label} value={value} style={{ flex: 1 }} />,
        )}
      </Row>
    </Card>
  );
}
