import { useMutation } from '@tanstack/react-query';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';

import type { WorkoutSession } from '@/api/types';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { useGoBack } from '@/components/useGoBack';
import { useAccount } from '@/features/account/AccountContext';
import { useHealthDeletionNotice } from '@/features/health/useHealthSync';

export function DeleteWorkoutButton({ workout }: { workout: WorkoutSession }): ReactElement {
  const { workouts } = useAccount();
  const goBack = useGoBack();
  const [isConfirming, setIsConfirming] = useState(false);
  const healthNotice = useHealthDeletionNotice('workouts', workout.id);
  const deletion = useMutation({
    mutationFn: () => workouts.remove(workout),
    onSuccess: () => {
      setIsConfirming(false);
      goBack();
    },
  });
  return (
    <>
      <Button
        variant="text"
        tone="danger"
        icon={Trash}
        label="Delete workout"
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        visible={isConfirming}
        icon={Trash}
        title="Delete this workout?"
        message={[
          'It will be removed from your history, personal bests and boards.',
          healthNotice,
          'This can’t be undone.',
        ]
          .filter(Boolean)
          .join(' ')}
        confirmLabel="Delete"
        cancelLabel="Keep workout"
        isDestructive
        isLoading={deletion.isPending}
        onConfirm={() => deletion.mutate()}
        onCancel={() => setIsConfirming(false)}
      >
        {deletion.isError && (
          <Banner variant="error" message="The workout wasn’t deleted. Try again." />
        )}
      </ConfirmSheet>
    </>
  );
}
