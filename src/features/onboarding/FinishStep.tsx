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
import { useSaveManualWeight } from '@/features/body/useSaveManualWeight';
import { type WeightDraft, WeightFields } from '@/features/body/WeightFields';
import { useServices } from '@/services/ServicesContext';
import { parseWeightKg } from '@/units/parsing';

import { useOnboardingForm } from './OnboardingLayout';
import { StepScreen } from './StepScreen';

export function FinishStep(): ReactElement {
  const account = useAccount();
  const { clock } = useServices();
  const saveManualWeight = useSaveManualWeight();
  const { draft, profile, onChange } = useOnboardingForm();
  const [status, setStatus] = useState<'idle' | 'invalid' | 'saving' | 'failed'>('idle');
  const [weightDraft, setWeightDraft] = useState<WeightDraft>({
    unit: draft.weightUnit,
    text: '',
    poundsText: '',
  });
  const { unit, text, poundsText } = weightDraft;
  const weight = (text + poundsText).trim() ? parseWeightKg(text, unit, poundsText) : null;

  // The profile is saved last, because the root layout then replaces Onboarding with Home.
  async function saveAnswers(completeProfile: Profile): Promise<void> {
    const { heightCm } = completeProfile;
    await saveManualWeight(
      weight?.value ? { weightKg: weight.value, heightCm, measuredAtMs: clock.getTimeMs() } : null,
    );
    await account.profile.save(completeProfile);
  }

  function finishOnboarding(completeProfile: Profile): void {
    setStatus(weight?.error ? 'invalid' : 'saving');
    if (!weight?.error) saveAnswers(completeProfile).catch(() => setStatus('failed'));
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
          onPress={() => finishOnboarding(profile)}
        />
      }
    >
      <WeightFields
        label="Current weight"
        draft={weightDraft}
        error={status === 'invalid' ? weight?.error : undefined}
        onChange={setWeightDraft}
      />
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
