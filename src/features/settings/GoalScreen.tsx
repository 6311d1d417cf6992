import type { ReactElement } from 'react';

import { Screen } from '@/components/Screen';
import { useAccount, useProfile } from '@/features/account/AccountContext';
import { createProfileDraft } from '@/features/profile/profileDraft';
import { GoalField } from '@/features/profile/ProfileFields';

import { useSaveReporter } from './useSaveReporter';

export function GoalScreen(): ReactElement {
  const account = useAccount();
  const profile = useProfile();
  const reportSave = useSaveReporter();

  return (
    <Screen title="Goal" subtitle="It guides the workout we suggest each day." backButton="back">
      <GoalField
        draft={createProfileDraft(profile)}
        errors={{}}
        onChange={({ goal }) => goal && reportSave(account.profile.save({ ...profile, goal }))}
      />
    </Screen>
  );
}
