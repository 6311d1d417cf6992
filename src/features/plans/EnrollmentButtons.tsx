import LogOut from 'lucide-react-native/icons/log-out';
import Repeat from 'lucide-react-native/icons/repeat';
import { useState, type ReactElement } from 'react';
import { useStore } from 'zustand';

import type { Plan } from '@/api/types';
import { Button } from '@/components/Button';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { Text } from '@/components/Text';
import { useAccount } from '@/features/account/AccountContext';
import { useSaveReporter } from '@/features/settings/useSaveReporter';
import { useServices } from '@/services/ServicesContext';

export function JoinButton({ plan }: { plan: Plan }): ReactElement {
  const { enrollments } = useAccount();
  const { snackbar } = useServices();
  const reportSave = useSaveReporter();
  const enrollment = useStore(enrollments.store, ({ progress }) => progress?.enrollment);
  const isConfirmedEmpty = useStore(enrollments.store, (state) => state.isConfirmedEmpty);
  const [isConfirming, setIsConfirming] = useState(false);
  const isRepeat = enrollment?.planId === plan.id && enrollment.state === 'completed';
  const isSwitch = enrollment?.state === 'active';
  // On a new phone, the server may hold an active enrollment that is not restored yet.
  const needsConfirmation = isSwitch || (!enrollment && !isConfirmedEmpty);

  function joinPlan(): void {
    setIsConfirming(false);
    reportSave(
      enrollments.join(plan).then(() => snackbar.show({ text: 'You’re in. Day 1 is tomorrow.' })),
    );
  }

  return (
    <>
      {!isRepeat && (
        <Text variant="caption" align="center">
          Starts tomorrow. You can leave at any time.
        </Text>
      )}
      <Button
        label={isRepeat ? 'Join again' : 'Join'}
        onPress={needsConfirmation ? () => setIsConfirming(true) : joinPlan}
      />
      <ConfirmSheet
        visible={isConfirming}
        icon={Repeat}
        title={isSwitch ? `Switch to ${plan.title}?` : `Join ${plan.title}?`}
        message={
          isSwitch
            ? `You’ll leave ${enrollment.planTitle}. Your workouts stay in History.`
            : 'We haven’t been able to check whether you already follow a plan. If you do, you’ll leave it. Your workouts stay in History.'
        }
        confirmLabel={isSwitch ? 'Switch plan' : 'Join anyway'}
        onConfirm={joinPlan}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}

export function LeaveButton({ planTitle }: { planTitle: string }): ReactElement {
  const { enrollments } = useAccount();
  const reportSave = useSaveReporter();
  const [isConfirming, setIsConfirming] = useState(false);

  function leavePlan(): void {
    setIsConfirming(false);
    reportSave(enrollments.leave());
  }

  return (
    <>
      <Button
        label="Leave"
        variant="secondary"
        size="small"
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        visible={isConfirming}
        icon={LogOut}
        title={`Leave ${planTitle}?`}
        message="Your workouts stay in History. If you join again, you start from day 1."
        confirmLabel="Leave plan"
        cancelLabel="Stay"
        isDestructive
        onConfirm={leavePlan}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
