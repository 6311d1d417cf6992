import { useRouter, type Href } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { Button } from '@/components/Button';
import { SectionHeading } from '@/components/SectionHeading';
import type { ProfileFieldName } from '@/features/profile/profileDraft';
import {
  GoalField,
  HeightFields,
  IdentityFields,
  UnitFields,
  type ProfileFieldsProps,
} from '@/features/profile/ProfileFields';

import { useOnboardingForm } from './OnboardingLayout';
import { StepScreen } from './StepScreen';

/** Errors stay hidden until the first attempt to continue. */
function useStep(
  fieldNames: ProfileFieldName[],
  nextHref: Href,
): { fieldProps: ProfileFieldsProps; footer: ReactElement } {
  const router = useRouter();
  const { draft, errors, onChange } = useOnboardingForm();
  const [isSubmitted, setIsSubmitted] = useState(false);

  function submitStep(): void {
    setIsSubmitted(true);
    if (fieldNames.every((name) => !errors[name])) router.navigate(nextHref);
  }

  return {
    fieldProps: { draft, onChange, errors: isSubmitted ? errors : {} },
    footer: <Button label="Continue" onPress={submitStep} />,
  };
}

export function IdentityStep(): ReactElement {
  const { fieldProps, footer } = useStep(
    ['displayName', 'birthYear', 'sex'],
    '/onboarding/measurements',
  );
  return (
    <StepScreen
      stepNumber={1}
      title="About you"
      subtitle="Welcome. Setting up takes a minute."
      footer={footer}
    >
      <IdentityFields {...fieldProps} />
    </StepScreen>
  );
}

export function MeasurementsStep(): ReactElement {
  const { fieldProps, footer } = useStep(['height'], '/onboarding/goal');
  return (
    <StepScreen
      stepNumber={2}
      title="Height and units"
      subtitle="Your height is used to work out your BMI."
      footer={footer}
    >
      <HeightFields {...fieldProps} />
      <SectionHeading title="Show my numbers in" />
      <UnitFields {...fieldProps} />
    </StepScreen>
  );
}

export function GoalStep(): ReactElement {
  const { fieldProps, footer } = useStep(['goal'], '/onboarding/finish');
  return (
    <StepScreen
      stepNumber={3}
      title="What’s your goal?"
      subtitle="It shapes the workout we suggest each day."
      footer={footer}
    >
      <GoalField {...fieldProps} />
    </StepScreen>
  );
}
