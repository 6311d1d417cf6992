import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { EQUIPMENT_ICONS } from '@/components/EquipmentGlyph';
import { IconBadge } from '@/components/IconBadge';
import { ListRow } from '@/components/ListRow';
import { RowGroup } from '@/components/RowGroup';
import { SectionHeading } from '@/components/SectionHeading';

import type { SavedDevice } from './DeviceRepository';

const SUGGESTIONS = [
  { kind: 'hrm', title: 'Add a heart rate monitor', subtitle: 'See your effort as you train' },
  { kind: 'scale', title: 'Add a scale', subtitle: 'Step on to record a weigh-in' },
] as const;

/** Offers each accessory whose kind is missing from `devices`. */
export function AccessorySuggestions({ devices }: { devices: SavedDevice[] }): ReactElement | null {
  const suggestions = SUGGESTIONS.filter(({ kind }) =>
    devices.every((device) => device.kind !== kind),
  );
  if (suggestions.length === 0) return null;
  return (
    <>
      <SectionHeading title="Also works with" />
      <RowGroup>
        {suggestions.map(({ kind, ...text }) => (
          <ListRow
            key={kind}
            {...text}
            leading={<IconBadge icon={EQUIPMENT_ICONS[kind]} tone={kind} />}
            onPress={() => router.push({ pathname: '/add-device', params: { kind } })}
          />
        ))}
      </RowGroup>
    </>
  );
}
