import CircleCheck from 'lucide-react-native/icons/circle-check';
import Timer from 'lucide-react-native/icons/timer';
import { useState, type ReactElement } from 'react';

import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { Metric } from '@/components/Metric';
import { RowGroup } from '@/components/RowGroup';
import { Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { useAccount } from '@/features/account/AccountContext';
import type { LoggedSet } from '@/features/recording/recorder/StrengthLog';
import { useLiveWorkout } from '@/features/recording/useLiveWorkout';
import { sizes } from '@/theme/tokens';
import type { LoadUnit } from '@/units/conversions';
import { formatClock } from '@/units/quantities';

import { SetSheet } from './SetSheet';
import { formatSet } from './setValues';

const COLLAPSED_ROW_COUNT = 3;

/** Numbers each set within its exercise. */
function numberSets(sets: readonly LoggedSet[]): { set: LoggedSet; label: string }[] {
  const counts = new Map<string, number>();
  return sets.map((set) => {
    const setNumber = (counts.get(set.exercise) ?? 0) + 1;
    counts.set(set.exercise, setNumber);
    return { set, label: `${set.exercise} · Set ${setNumber}` };
  });
}

interface SetListProps {
  sets: readonly LoggedSet[];
  unit: LoadUnit;
}

/** The rest timer and the logged sets, newest first. */
export function SetList({ sets, unit }: SetListProps): ReactElement | null {
  const { recording } = useAccount();
  const isResting = useLiveWorkout(({ restSec }) => restSec !== null);
  const [editedId, setEditedId] = useState<number | null>(null);
  const [isExpanded, setIsExpanded] = useState(false);
  const rows = numberSets(sets).reverse();
  const edited = rows.find(({ set }) => set.id === editedId);
  const latestSet = sets.at(-1);
  if (!latestSet) return null;

  return (
    <>
      <RowGroup>
        {isResting && <RestRow onUndo={() => recording.removeSet(latestSet.id)} />}
        {(isExpanded ? rows : rows.slice(0, COLLAPSED_ROW_COUNT)).map(({ set, label }) => (
          <ListRow
            key={set.id}
            title={label}
            accessibilityLabel={`Edit ${label}, ${formatSet(set, unit)}`}
            leading={<Icon icon={CircleCheck} tone="success" />}
            trailing={<Text variant="bodyStrong">{formatSet(set, unit)}</Text>}
            onPress={() => setEditedId(set.id)}
          />
        ))}
        {rows.length > COLLAPSED_ROW_COUNT && (
          <ListRow
            title={isExpanded ? 'Show fewer sets' : `Show all ${rows.length} sets`}
            titleTone="accent"
            trailing={null}
            onPress={() => setIsExpanded(!isExpanded)}
          />
        )}
      </RowGroup>
      {edited && (
        <SetSheet
          title={edited.label}
          submitLabel="Save set"
          initialValues={edited.set}
          unit={unit}
          onSubmit={(values) =>
            recording.updateSet(edited.set.id, { exercise: edited.set.exercise, ...values })
          }
          onClose={() => setEditedId(null)}
        >
          <Button
            label="Remove set"
            variant="secondary"
            tone="danger"
            onPress={() => recording.removeSet(edited.set.id)}
          />
        </SetSheet>
      )}
    </>
  );
}

/** A class times its own rests, so there the row only confirms the set. */
function RestRow({ onUndo }: { onUndo: () => void }): ReactElement {
  const restSec = useLiveWorkout((workout) => workout.restSec ?? 0);
  const isClass = useLiveWorkout(({ setup }) => setup.workoutClass !== undefined);
  return (
    <Row style={{ minHeight: sizes.row }}>
      {isClass ? (
        <Text tone="textSecondary" style={{ flex: 1 }}>
          Set logged
        </Text>
      ) : (
        <>
          <Icon icon={Timer} tone="accent" />
          <Text>Rest</Text>
          <Metric value={formatClock(restSec)} tone="accent" style={{ flex: 1 }} />
        </>
      )}
      <Button label="Undo" accessibilityLabel="Undo last set" variant="text" onPress={onUndo} />
    </Row>
  );
}
