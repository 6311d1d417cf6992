import type { DeviceKind, Equipment } from '@/api/types';

/** In display order. */
export const EQUIPMENT_KINDS: readonly Equipment[] = [
  'bike',
  'rower',
  'ski',
  'elliptical',
  'dumbbell',
];

export const DEVICE_KIND_NAMES: Record<DeviceKind, string> = {
  bike: 'Bike',
  rower: 'Rower',
  ski: 'Ski trainer',
  elliptical: 'Elliptical',
  dumbbell: 'Dumbbells',
  scale: 'Scale',
  hrm: 'Heart rate monitor',
  watch: 'Watch',
};

type EquipmentTerms = {
  /** One workout on the equipment, as in "Free ride". */
  workoutNoun: string;
  cadenceLabel: string;
  cadenceUnit: string;
  /** Whether speed is displayed as pace per 500 m. */
  usesPace: boolean;
};

export const EQUIPMENT_TERMS: Record<Equipment, EquipmentTerms> = {
  bike: { workoutNoun: 'ride', cadenceLabel: 'Cadence', cadenceUnit: 'rpm', usesPace: false },
  rower: { workoutNoun: 'row', cadenceLabel: 'Stroke rate', cadenceUnit: 'spm', usesPace: true },
  ski: { workoutNoun: 'ski', cadenceLabel: 'Stroke rate', cadenceUnit: 'spm', usesPace: true },
  elliptical: {
    workoutNoun: 'stride',
    cadenceLabel: 'Step rate',
    cadenceUnit: 'spm',
    usesPace: false,
  },
  dumbbell: {
    workoutNoun: 'lift',
    cadenceLabel: 'Rep rate',
    cadenceUnit: 'per min',
    usesPace: false,
  },
};
