import Check from 'lucide-react-native/icons/check';
import Keyboard from 'lucide-react-native/icons/keyboard';
import { useState, type ReactElement } from 'react';

import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { Row } from '@/components/Stack';
import { Stepper } from '@/components/Stepper';
import { useAccount } from '@/features/account/AccountContext';
import { LOAD_RANGE_KG, MAX_SET_COUNT, REPS_RANGE } from '@/features/recording/recorder/limits';
import { useLiveWorkout } from '@/features/recording/useLiveWorkout';
import { useServices } from '@/services/ServicesContext';
import type { LoadUnit } from '@/units/conversions';
import { formatLoad } from '@/units/quantities';

import { useIsCompact } from '../useIsCompact';
import { SetSheet } from './SetSheet';
import { stepLoadKg, type SetValues } from './setValues';

interface SetEntryProps {
  exercise: string;
  /** The starting values, unless connected dumbbells report their own. */
  suggestion: SetValues;
  unit: LoadUnit;
}

export function SetEntry({ exercise, suggestion, unit }: SetEntryProps): ReactElement {
  const { recording } = useAccount();
  const { snackbar } = useServices();
  const isCompact = useIsCompact();
  const isFull = useLiveWorkout(({ sets }) => sets.length >= MAX_SET_COUNT);
  const counted = useLiveWorkout(({ equipmentState, countedReps, reportedLoadKg }) =>
    equipmentState === 'connected' || countedReps > 0
      ? { reps: countedReps, loadKg: reportedLoadKg ?? suggestion.loadKg }
      : null,
  );
  // An offset, so that a correction survives further counted reps.
  const [repsOffset, setRepsOffset] = useState(0);
  const [chosenLoadKg, setChosenLoadKg] = useState<number | null>(null);
  const [isTyping, setIsTyping] = useState(false);

  const initial = counted ?? suggestion;
  const reps = Math.min(Math.max(initial.reps + repsOffset, 0), REPS_RANGE.max);
  const loadKg = chosenLoadKg ?? initial.loadKg;

  function logSet(values: SetValues): void {
    if (isFull) snackbar.show({ text: `A workout holds up to ${MAX_SET_COUNT} sets.` });
    else recording.logSet({ exercise, ...values });
  }

  return (
    <>
      <Stepper
        label="Reps"
        value={String(reps)}
        size={isCompact ? 'compact' : 'large'}
        canDecrease={reps > REPS_RANGE.min}
        canIncrease={reps < REPS_RANGE.max}
        onDecrease={() => setRepsOffset(repsOffset - 1)}
        onIncrease={() => setRepsOffset(repsOffset + 1)}
      />
      <Stepper
        label="Load"
        value={formatLoad(loadKg, unit)}
        size={isCompact ? 'compact' : 'medium'}
        canDecrease={loadKg > LOAD_RANGE_KG.min}
        canIncrease={loadKg < LOAD_RANGE_KG.max}
        onDecrease={() => setChosenLoadKg(stepLoadKg(loadKg, -1, unit))}
        onIncrease={() => setChosenLoadKg(stepLoadKg(loadKg, 1, unit))}
      />
      <Row>
        <Button
          label="Log set"
          icon={Check}
          size="large"
          disabled={reps < REPS_RANGE.min}
          onPress={() => logSet({ reps, loadKg })}
          style={{ flex: 1 }}
        />
        <IconButton
          icon={Keyboard}
          label="Type reps and load"
          size="large"
          onPress={() => setIsTyping(true)}
        />
      </Row>
      {isTyping && (
        <SetSheet
          title={exercise}
          submitLabel="Log this set"
          initialValues={{ reps, loadKg }}
          unit={unit}
          onSubmit={logSet}
          onClose={() => setIsTyping(false)}
        />
      )}
    </>
  );
}
