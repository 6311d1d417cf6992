import Activity from 'lucide-react-native/icons/activity';
import BicepsFlexed from 'lucide-react-native/icons/biceps-flexed';
import Flame from 'lucide-react-native/icons/flame';
import Mountain from 'lucide-react-native/icons/mountain';
import type { ReactElement } from 'react';

import { ChoiceRow } from '@/components/ChoiceRow';
import { FieldError } from '@/components/FieldFrame';
import { IconBadge } from '@/components/IconBadge';
import { PickerField } from '@/components/PickerField';
import { RowGroup } from '@/components/RowGroup';
import { SegmentedControl } from '@/components/SegmentedControl';
import { Column, Row } from '@/components/Stack';
import { TextField } from '@/components/TextField';

import { convertHeightDraft, type ProfileDraft, type ProfileErrors } from './profileDraft';
import {
  DISTANCE_UNIT_OPTIONS,
  GOAL_OPTIONS,
  HEIGHT_UNIT_OPTIONS,
  SEX_OPTIONS,
  WEIGHT_UNIT_OPTIONS,
} from './profileOptions';

export type ProfileFieldsProps = {
  draft: ProfileDraft;
  errors: ProfileErrors;
  onChange: (changes: Partial<ProfileDraft>) => void;
};

export function IdentityFields({ draft, errors, onChange }: ProfileFieldsProps): ReactElement {
  return (
    <>
      <TextField
        label="Display name"
        hint="Others see it only if you join the boards."
        value={draft.displayName}
        error={errors.displayName}
        onChangeText={(displayName) => onChange({ displayName })}
        autoComplete="given-name"
        autoCapitalize="words"
        autoCorrect={false}
      />
      <TextField
        label="Birth year"
        value={draft.birthYearText}
        error={errors.birthYear}
        onChangeText={(birthYearText) => onChange({ birthYearText })}
        inputMode="numeric"
        autoComplete="birthdate-year"
      />
      <PickerField
        label="Sex"
        options={SEX_OPTIONS}
        value={draft.sex}
        error={errors.sex}
        onChange={(sex) => onChange({ sex })}
      />
    </>
  );
}

export function HeightFields({ draft, errors, onChange }: ProfileFieldsProps): ReactElement {
  const handleHeightChange = (heightText: string): void => onChange({ heightText });
  return (
    <>
      <SegmentedControl
        label="Height unit"
        options={HEIGHT_UNIT_OPTIONS}
        value={draft.heightUnit}
        onChange={(heightUnit) => onChange(convertHeightDraft(draft, heightUnit))}
      />
      {draft.heightUnit === 'cm' ? (
        <TextField
          label="Height"
          suffix="cm"
          value={draft.heightText}
          error={errors.height}
          onChangeText={handleHeightChange}
          inputMode="decimal"
        />
      ) : (
        <Column gap="xs">
          <Row>
            <TextField
              label="Feet"
              suffix="ft"
              value={draft.heightText}
              onChangeText={handleHeightChange}
              inputMode="numeric"
              style={{ flex: 1 }}
            />
            <TextField
              label="Inches"
              suffix="in"
              value={draft.inchesText}
              onChangeText={(inchesText) => onChange({ inchesText })}
              inputMode="decimal"
              style={{ flex: 1 }}
            />
          </Row>
          {errors.height && <FieldError message={errors.height} />}
        </Column>
      )}
    </>
  );
}

export function UnitFields({ draft, onChange }: ProfileFieldsProps): ReactElement {
  return (
    <>
      <PickerField
        label="Weight unit"
        options={WEIGHT_UNIT_OPTIONS}
        value={draft.weightUnit}
        onChange={(weightUnit) => onChange({ weightUnit })}
      />
      <PickerField
        label="Distance unit"
        options={DISTANCE_UNIT_OPTIONS}
        value={draft.distanceUnit}
        onChange={(distanceUnit) => onChange({ distanceUnit })}
      />
    </>
  );
}

const GOAL_BADGES = {
  loseFat: { icon: Flame, tone: 'heartRate' },
  buildStrength: { icon: BicepsFlexed, tone: 'energy' },
  endurance: { icon: Mountain, tone: 'cadence' },
  general: { icon: Activity, tone: 'power' },
} as const;

export function GoalField({ draft, errors, onChange }: ProfileFieldsProps): ReactElement {
  return (
    <Column gap="xs" role="radiogroup" aria-label="Goal">
      <RowGroup>
        {GOAL_OPTIONS.map(({ value, label, description }) => (
          <ChoiceRow
            key={value}
            leading={<IconBadge {...GOAL_BADGES[value]} />}
            title={label}
            subtitle={description}
            isSelected={draft.goal === value}
            onPress={() => onChange({ goal: value })}
          />
        ))}
      </RowGroup>
      {errors.goal && <FieldError message={errors.goal} />}
    </Column>
  );
}
