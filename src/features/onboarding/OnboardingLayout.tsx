import { Stack } from 'expo-router';
import { createContext, use, useState, type ReactElement } from 'react';

import type { Profile } from '@/api/types';
import { useStackOptions } from '@/features/navigation/useStackOptions';
import {
  EMPTY_PROFILE_DRAFT,
  parseProfileDraft,
  type ProfileDraft,
} from '@/features/profile/profileDraft';
import type { ProfileFieldsProps } from '@/features/profile/ProfileFields';
import { useCurrentTime } from '@/services/useCurrentTime';

type OnboardingForm = ProfileFieldsProps & { profile: Profile | null };

const OnboardingFormContext = createContext<OnboardingForm | null>(null);

/** Holds the draft above the steps, so that going back loses nothing. */
export function OnboardingLayout(): ReactElement {
  const stackOptions = useStackOptions();
  const [draft, setDraft] = useState(EMPTY_PROFILE_DRAFT);
  const currentYear = new Date(useCurrentTime()).getFullYear();

  function updateDraft(changes: Partial<ProfileDraft>): void {
    setDraft((currentDraft) => ({ ...currentDraft, ...changes }));
  }

  return (
    <OnboardingFormContext
      value={{ draft, onChange: updateDraft, ...parseProfileDraft(draft, currentYear) }}
    >
      <Stack screenOptions={stackOptions} />
    </OnboardingFormContext>
  );
}

export function useOnboardingForm(): OnboardingForm {
  const form = use(OnboardingFormContext);
  if (!form) throw new Error('useOnboardingForm was called outside OnboardingLayout');
  return form;
}
