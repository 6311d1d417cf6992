import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { Chip, ChipRow } from '@/components/Chip';
import { ChoiceRow } from '@/components/ChoiceRow';
import { Sheet } from '@/components/Sheet';

import {
  FILTER_NAMES,
  FILTER_OPTIONS,
  type FilterName,
  type FilterOption,
  type FilterSelection,
} from './classFilters';

interface ClassFilterBarProps {
  selection: FilterSelection;
  onChange: (selection: FilterSelection) => void;
}

export function ClassFilterBar({ selection, onChange }: ClassFilterBarProps): ReactElement {
  const [sheetFilter, setSheetFilter] = useState<FilterName>('Equipment');
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function openSheet(name: FilterName): void {
    setSheetFilter(name);
    setIsSheetOpen(true);
  }

  function selectOption(option: FilterOption | undefined): void {
    onChange({ ...selection, [sheetFilter]: option });
    setIsSheetOpen(false);
  }

  return (
    <>
      <ChipRow>
        {FILTER_NAMES.map((name) => (
          <Chip
            key={name}
            label={selection[name]?.label ?? name}
            isSelected={selection[name] !== undefined}
            hasMenu
            onPress={() => openSheet(name)}
          />
        ))}
      </ChipRow>
      <Sheet visible={isSheetOpen} title={sheetFilter} onClose={() => setIsSheetOpen(false)}>
        <View role="radiogroup" aria-label={sheetFilter}>
          {[undefined, ...FILTER_OPTIONS[sheetFilter]].map((option, index) => (
            <ChoiceRow
              key={index}
              title={option?.label ?? `Any ${sheetFilter.toLowerCase()}`}
              isSelected={selection[sheetFilter] === option}
              onPress={() => selectOption(option)}
            />
          ))}
        </View>
      </Sheet>
    </>
  );
}
