import { useState, type ReactElement, type ReactNode } from 'react';

import { Button } from '@/components/Button';
import { Sheet } from '@/components/Sheet';
import { Row } from '@/components/Stack';
import { TextField } from '@/components/TextField';
import type { LoadUnit } from '@/units/conversions';
import { formatLoad } from '@/units/quantities';

import { parseLoadKg, parseReps, type SetValues } from './setValues';

interface SetSheetProps {
  title: string;
  submitLabel: string;
  initialValues: SetValues;
  unit: LoadUnit;
  onSubmit: (values: SetValues) => void;
  onClose: () => void;
  /** Further actions. */
  children?: ReactNode;
}

export function SetSheet(props: SetSheetProps): ReactElement {
  const { title, submitLabel, initialValues, unit, onSubmit, onClose, children } = props;
  const initialLoadText = formatLoad(initialValues.loadKg, unit)[0]?.value ?? '';
  const [repsText, setRepsText] = useState(String(initialValues.reps));
  const [loadText, setLoadText] = useState(initialLoadText);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const reps = parseReps(repsText);
  const load = parseLoadKg(loadText, unit);

  function submit(): void {
    setHasSubmitted(true);
    if (reps.value === undefined || load.value === undefined) return;
    // The displayed load is rounded, so an unedited one keeps its stored value.
    const loadKg = loadText === initialLoadText ? initialValues.loadKg : load.value;
    onSubmit({ reps: reps.value, loadKg });
    onClose();
  }

  return (
    <Sheet visible title={title} onClose={onClose}>
      <Row align="flex-start">
        <TextField
          label="Reps"
          inputMode="numeric"
          selectTextOnFocus
          value={repsText}
          onChangeText={setRepsText}
          error={hasSubmitted ? reps.error : undefined}
          style={{ flex: 1 }}
        />
        <TextField
          label="Load"
          suffix={unit}
          inputMode="decimal"
          selectTextOnFocus
          value={loadText}
          onChangeText={setLoadText}
          onSubmitEditing={submit}
          error={hasSubmitted ? load.error : undefined}
          style={{ flex: 1 }}
        />
      </Row>
      <Button label={submitLabel} onPress={submit} />
      {children}
    </Sheet>
  );
}
