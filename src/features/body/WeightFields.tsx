import type { ReactElement } from 'react';

import type { WeightUnit } from '@/api/types';
import { FieldError } from '@/components/FieldFrame';
import { SegmentedControl } from '@/components/SegmentedControl';
import { Column, Row } from '@/components/Stack';
import { TextField } from '@/components/TextField';
import { WEIGHT_UNIT_OPTIONS } from '@/features/profile/profileOptions';

/** A weight as it is being typed. Its unit is its own, apart from the member's display unit. */
export interface WeightDraft {
  unit: WeightUnit;
  text: string;
  /** The second field of a stone entry. */
  poundsText: string;
}

interface WeightFieldsProps {
  label: string;
  draft: WeightDraft;
  error: string | undefined;
  autoFocus?: boolean;
  onChange: (draft: WeightDraft) => void;
}

export function WeightFields({
  label,
  draft,
  error,
  autoFocus,
  onChange,
}: WeightFieldsProps): ReactElement {
  const firstFieldProps = {
    value: draft.text,
    suffix: draft.unit,
    inputMode: 'decimal' as const,
    autoFocus,
    onChangeText: (text: string) => onChange({ ...draft, text }),
  };

  return (
    <>
      <SegmentedControl
        label={`${label} unit`}
        options={WEIGHT_UNIT_OPTIONS}
        value={draft.unit}
        onChange={(unit) =>
          onChange({ ...draft, unit, poundsText: unit === 'st' ? draft.poundsText : '' })
        }
      />
      {draft.unit === 'st' ? (
        <Column gap="xs">
          <Row>
            <TextField label="Stone" style={{ flex: 1 }} {...firstFieldProps} />
            <TextField
              label="Pounds"
              suffix="lb"
              inputMode="decimal"
              style={{ flex: 1 }}
              value={draft.poundsText}
              onChangeText={(poundsText) => onChange({ ...draft, poundsText })}
            />
          </Row>
          {error && <FieldError message={error} />}
        </Column>
      ) : (
        <TextField label={label} error={error} {...firstFieldProps} />
      )}
    </>
  );
}
