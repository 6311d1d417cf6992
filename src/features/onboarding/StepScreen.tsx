import type { ReactElement, ReactNode } from 'react';

import { ProgressBar } from '@/components/ProgressBar';
import { Screen } from '@/components/Screen';
import { ScreenTitle } from '@/components/ScreenHeader';
import { Column } from '@/components/Stack';
import { useAuth } from '@/features/account/AccountContext';

const STEP_COUNT = 4;

type StepScreenProps = {
  stepNumber: number;
  title: string;
  subtitle: string;
  footer: ReactNode;
  children: ReactNode;
};

export function StepScreen({
  stepNumber,
  title,
  subtitle,
  footer,
  children,
}: StepScreenProps): ReactElement {
  const auth = useAuth();
  const stepText = `Step ${stepNumber} of ${STEP_COUNT}`;
  // Before the first step comes Sign-in.
  const onBack = stepNumber === 1 ? () => void auth.signOut() : undefined;
  return (
    <Screen backButton="back" onBack={onBack} footer={footer}>
      <Column gap="xl">
        <ProgressBar label={stepText} progress={stepNumber / STEP_COUNT} />
        <ScreenTitle eyebrow={stepText} title={title} subtitle={subtitle} />
        <Column>{children}</Column>
      </Column>
    </Screen>
  );
}
