import type { DistanceUnit, Goal, HeightUnit, Sex, WeightUnit } from '@/api/types';
import type { Option } from '@/components/SegmentedControl';

export const SEX_OPTIONS: Option<Sex>[] = [
  { value: 'female', label: 'Female' },
  { value: 'male', label: 'Male' },
  { value: 'unspecified', label: 'Prefer not to say' },
];

export const HEIGHT_UNIT_OPTIONS: Option<HeightUnit>[] = [
  { value: 'cm', label: 'Centimetres' },
  { value: 'ftIn', label: 'Feet and inches' },
];

export const WEIGHT_UNIT_OPTIONS: Option<WeightUnit>[] = [
  { value: 'kg', label: 'Kilograms' },
  { value: 'lb', label: 'Pounds' },
  { value: 'st', label: 'Stone' },
];

export const DISTANCE_UNIT_OPTIONS: Option<DistanceUnit>[] = [
  { value: 'km', label: 'Kilometres' },
  { value: 'mi', label: 'Miles' },
];

export const GOAL_OPTIONS: (Option<Goal> & { description: string })[] = [
  { value: 'loseFat', label: 'Lose fat', description: 'Intervals and steady cardio' },
  {
    value: 'buildStrength',
    label: 'Build strength',
    description: 'Dumbbell work that grows with you',
  },
  { value: 'endurance', label: 'Endurance', description: 'Longer rides, rows and climbs' },
  { value: 'general', label: 'General fitness', description: 'A balanced mix of everything' },
];
