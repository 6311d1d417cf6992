import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import type { ClassLeaderboardSummary } from '@/api/types';
import { Chip, ChipRow } from '@/components/Chip';
import { ChoiceRow } from '@/components/ChoiceRow';
import { EQUIPMENT_ICONS } from '@/components/EquipmentGlyph';
import { Icon } from '@/components/Icon';
import { IconBadge } from '@/components/IconBadge';
import { ListRow } from '@/components/ListRow';
import { RowGroup } from '@/components/RowGroup';
import { Sheet } from '@/components/Sheet';
import { Column } from '@/components/Stack';
import { DEVICE_KIND_NAMES } from '@/units/equipment';
import { formatDuration, joinQuantity } from '@/units/quantities';

import type { ClassSelection } from './useClassSelection';

function describeClass({ equipment, durationSec }: ClassLeaderboardSummary): string {
  return `${DEVICE_KIND_NAMES[equipment]} · ${joinQuantity(formatDuration(durationSec))}`;
}

function describeOption(option: ClassLeaderboardSummary): string {
  const { rankedCount } = option;
  return describeClass(option) + (rankedCount > 0 ? ` · ${rankedCount} ranked` : '');
}

function ClassBadge({ equipment }: Pick<ClassLeaderboardSummary, 'equipment'>): ReactElement {
  return <IconBadge icon={EQUIPMENT_ICONS[equipment]} tone={equipment} />;
}

export function ClassPicker({ selection }: { selection: ClassSelection }): ReactElement {
  const { options, selected, isSeason, selectClass, setIsSeason } = selection;
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <Column gap="xs">
      <RowGroup>
        <ListRow
          leading={<ClassBadge equipment={selected.equipment} />}
          title={selected.title}
          subtitle={`${describeClass(selected)} · Best output`}
          trailing={<Icon icon={ChevronDown} tone="textSecondary" />}
          accessibilityLabel={`Class: ${selected.title}`}
          onPress={() => setIsSheetOpen(true)}
        />
      </RowGroup>
      {selected.season && (
        <ChipRow>
          <Chip label="This week" isSelected={!isSeason} onPress={() => setIsSeason(false)} />
          <Chip
            label={selected.season.title}
            isSelected={isSeason}
            onPress={() => setIsSeason(true)}
          />
        </ChipRow>
      )}
      <Sheet visible={isSheetOpen} onClose={() => setIsSheetOpen(false)} title="Choose a class">
        <View role="radiogroup" aria-label="Class">
          {options.map((option) => (
            <ChoiceRow
              key={option.classId}
              leading={<ClassBadge equipment={option.equipment} />}
              title={option.title}
              subtitle={describeOption(option)}
              isSelected={option === selected}
              onPress={() => {
                selectClass(option.classId);
                setIsSheetOpen(false);
              }}
            />
          ))}
        </View>
      </Sheet>
    </Column>
  );
}
