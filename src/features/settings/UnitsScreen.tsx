import type { ReactElement } from 'react';

import type { Profile } from '@/api/types';
import { Screen } from '@/components/Screen';
import { SectionHeading } from '@/components/SectionHeading';
import { SegmentedControl } from '@/components/SegmentedControl';
import { Text } from '@/components/Text';
import { useAccount, useProfile } from '@/features/account/AccountContext';
import {
  DISTANCE_UNIT_OPTIONS,
  HEIGHT_UNIT_OPTIONS,
  WEIGHT_UNIT_OPTIONS,
} from '@/features/profile/profileOptions';

import { useSaveReporter } from './useSaveReporter';

export function UnitsScreen(): ReactElement {
  const account = useAccount();
  const profile = useProfile();
  const reportSave = useSaveReporter();

  function saveUnits(changes: Partial<Profile>): void {
    reportSave(account.profile.save({ ...profile, ...changes }));
  }

  return (
    <Screen title="Units" subtitle="Changes show everywhere at once." backButton="back">
      <SectionHeading title="Weight" />
      <SegmentedControl
        label="Weight unit"
        options={WEIGHT_UNIT_OPTIONS}
        value={profile.weightUnit}
        onChange={(weightUnit) => saveUnits({ weightUnit })}
      />
      {profile.weightUnit === 'st' && (
        <Text variant="caption">Dumbbell loads show in kilograms.</Text>
      )}
      <SectionHeading title="Distance" />
      <SegmentedControl
        label="Distance unit"
        options={DISTANCE_UNIT_OPTIONS}
        value={profile.distanceUnit}
        onChange={(distanceUnit) => saveUnits({ distanceUnit })}
      />
      <SectionHeading title="Height" />
      <SegmentedControl
        label="Height unit"
        options={HEIGHT_UNIT_OPTIONS}
        value={profile.heightUnit}
        onChange={(heightUnit) => saveUnits({ heightUnit })}
      />
    </Screen>
  );
}
