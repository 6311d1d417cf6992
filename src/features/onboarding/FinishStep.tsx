import { Redirect } from 'expo-router';
import Trophy from 'lucide-react-native/icons/trophy';
import { useState, type ReactElement } from 'react';

import type { Profile } from '@/api/types';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { IconBadge } from '@/components/IconBadge';
import { RowGroup } from '@/components/RowGroup';
import { SwitchRow } from '@/components/SwitchRow';
import { useAccount } from '@/features/account/AccountContext';

import { useOnboardingForm } from './OnboardingLayout';
import { StepScreen } from './StepScreen';

export function FinishStep(): ReactElement {
  const account = useAccount();
  const { profile, onChange } = useOnboardingForm();
  const [status, setStatus] = useState<'idle' | 'saving' | 'failed'>('idle');

  // On success the root layout replaces Onboarding with Home.
  function saveProfile(completeProfile: Profile): void {
    setStatus('saving');
    account.profile.save(completeProfile).catch(() => setStatus('failed'));
  }

  if (!profile) return <Redirect href="/onboarding" />;
  return (
    <StepScreen
      stepNumber={4}
      title="Nearly there"
      subtitle="Optional, and easy to change later."
      footer={
        <Button
          label="Start training"
          isLoading={status === 'saving'}
          onPress={() => saveProfile(profile)}
        />
      }
    >
      <RowGroup>
        <SwitchRow
          leading={<IconBadge icon={Trophy} tone="energy" />}
          title="Join the boards"
          subtitle="Other members see only your display name and your results."
          value={profile.leaderboardOptIn}
          onChange={(leaderboardOptIn) => onChange({ leaderboardOptIn })}
        />
      </RowGroup>
      {status === 'failed' && (
        <Banner
          variant="error"
          message="Your details weren’t saved. Free up some space on this phone and try again."
        />
      )}
    </StepScreen>
  );
}
