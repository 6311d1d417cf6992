import type { ClassItem, DeviceKind } from '@/api/types';
import { DEVICE_KIND_NAMES, EQUIPMENT_KINDS } from '@/units/equipment';

import { LEVEL_NAMES } from './classLabels';

export type FilterName = 'Equipment' | 'Length' | 'Level';

export interface FilterOption {
  label: string;
  isMatch: (classItem: ClassItem) => boolean;
}

/** A filter that is absent matches every class. */
export type FilterSelection = Partial<Record<FilterName, FilterOption>>;

export const FILTER_NAMES: FilterName[] = ['Equipment', 'Length', 'Level'];

function createLengthOption(label: string, minMinutes: number, maxMinutes: number): FilterOption {
  return {
    label,
    isMatch({ durationSec }) {
      const displayedMinutes = Math.round(durationSec / 60);
      return displayedMinutes >= minMinutes && displayedMinutes <= maxMinutes;
    },
  };
}

export const FILTER_OPTIONS: Record<FilterName, FilterOption[]> = {
  Equipment: EQUIPMENT_KINDS.map((kind) => ({
    label: DEVICE_KIND_NAMES[kind],
    isMatch: ({ equipment }) => equipment === kind,
  })),
  Length: [
    createLengthOption('Up to 15 min', 0, 15),
    createLengthOption('16–29 min', 16, 29),
    createLengthOption('30 min or more', 30, Infinity),
  ],
  Level: LEVEL_NAMES.map((label, index) => ({
    label,
    isMatch: ({ level }) => level === index + 1,
  })),
};

/** Moves the classes for `deviceKinds` to the front, and otherwise keeps the order. */
export function sortByEquipment(classes: ClassItem[], deviceKinds: DeviceKind[]): ClassItem[] {
  return [
    ...classes.filter(({ equipment }) => deviceKinds.includes(equipment)),
    ...classes.filter(({ equipment }) => !deviceKinds.includes(equipment)),
  ];
}

export function filterClasses(classes: ClassItem[], selection: FilterSelection): ClassItem[] {
  return classes.filter((classItem) =>
    FILTER_NAMES.every((name) => selection[name]?.isMatch(classItem) ?? true),
  );
}
