import BluetoothOff from 'lucide-react-native/icons/bluetooth-off';
import Flag from 'lucide-react-native/icons/flag';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Timer from 'lucide-react-native/icons/timer';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { Button } from '@/components/Button';
import { Sheet, type SheetProps } from '@/components/Sheet';
import { useAccount } from '@/features/account/AccountContext';
import { canSaveWorkout, type LiveWorkout } from '@/features/recording/liveWorkout';
import { useLiveWorkout } from '@/features/recording/useLiveWorkout';
import { requiresConnection } from '@/features/recording/workoutSetup';
import { DEVICE_KIND_NAMES } from '@/units/equipment';
import { formatClock } from '@/units/quantities';

type PromptName = 'saveFailed' | 'tooShort' | 'end' | 'interrupted' | 'disconnected';

interface Prompt extends Omit<SheetProps, 'visible' | 'children'> {
  primary: { label: string; onPress: () => void; variant?: 'destructive' };
  secondary?: { label: string; onPress: () => void };
}

interface LiveSheetProps {
  isEndRequested: boolean;
  onEndRequestedChange: (isEndRequested: boolean) => void;
}

function selectPromptName(workout: LiveWorkout, isEndRequested: boolean): PromptName | null {
  if (isEndRequested) return canSaveWorkout(workout) ? 'end' : 'tooShort';
  if (workout.pauseReason === 'interrupted') return 'interrupted';
  // Dumbbell sets can still be entered, in sheets that this one must not interrupt.
  const isBlocked = workout.hasReconnectionTimedOut && requiresConnection(workout.setup.equipment);
  return isBlocked ? 'disconnected' : null;
}

/** Every question that Live asks. They share one sheet, because iOS presents one at a time. */
export function LiveSheet({
  fallback,
  ...props
}: LiveSheetProps & {
  /** Another sheet, shown only while there is no question. */
  fallback: ReactElement | null;
}): ReactElement | null {
  const saveState = useStore(useAccount().recording.store, (state) => state.saveState);
  const promptName = useLiveWorkout((workout) => selectPromptName(workout, props.isEndRequested));
  const name = saveState === 'failed' ? 'saveFailed' : promptName;
  return name ? <PromptSheet name={name} isSaving={saveState === 'saving'} {...props} /> : fallback;
}

function PromptSheet({
  name,
  isSaving,
  onEndRequestedChange,
}: LiveSheetProps & { name: PromptName; isSaving: boolean }): ReactElement {
  const { recording } = useAccount();
  const equipment = useLiveWorkout(({ setup }) => setup.equipment);
  const time = useLiveWorkout(({ totals }) => formatClock(totals.durationSec));
  const canSave = useLiveWorkout(canSaveWorkout);
  const equipmentName = DEVICE_KIND_NAMES[equipment].toLowerCase();

  const cancelEnd = (): void => onEndRequestedChange(false);
  const resume = (): void => {
    cancelEnd();
    recording.resume();
  };
  const endAction = {
    label: canSave ? 'End and save' : 'End workout',
    onPress: () => {
      onEndRequestedChange(true);
      void recording.end();
    },
  };

  const prompts: Record<PromptName, Prompt> = {
    end: {
      icon: Flag,
      title: 'End this workout?',
      message: `You’ve trained for ${time}.`,
      primary: endAction,
      secondary: { label: 'Keep going', onPress: resume },
      onClose: cancelEnd,
    },
    tooShort: {
      icon: Timer,
      iconTone: 'danger',
      title: 'Discard this workout?',
      message: `Workouts under a minute aren’t saved, and you’re at ${time}.`,
      primary: {
        label: 'Discard',
        variant: 'destructive',
        onPress: () => void recording.discard(),
      },
      secondary: { label: 'Back to workout', onPress: cancelEnd },
      onClose: cancelEnd,
    },
    interrupted: {
      icon: RotateCcw,
      title: 'Pick up where you left off?',
      message: `The app closed during your workout. Your ${time} so far is safe.`,
      primary: { label: 'Resume workout', onPress: resume },
      secondary: endAction,
      onClose: () => recording.pause(),
    },
    disconnected: {
      icon: BluetoothOff,
      iconTone: 'warning',
      title: `We lost your ${equipmentName}`,
      message: canSave
        ? `Your ${time} so far is safe. Check the power and Bluetooth, or end here and keep this workout.`
        : 'Check the power and Bluetooth, and we’ll carry on as soon as we connect.',
      primary: endAction,
      secondary: { label: 'Keep trying', onPress: () => recording.keepReconnecting() },
      onClose: () => recording.keepReconnecting(),
    },
    saveFailed: {
      icon: TriangleAlert,
      iconTone: 'danger',
      title: 'We couldn’t save yet',
      message: `Your phone may be out of space. Free some up and keep the app open: we’ll keep trying to save your ${time}.`,
      primary: { label: 'Try again', onPress: endAction.onPress },
      onClose: () => undefined,
    },
  };

  const { primary, secondary, ...sheetProps } = prompts[name];
  return (
    <Sheet visible {...sheetProps}>
      <Button {...primary} isLoading={isSaving} />
      {secondary && <Button {...secondary} variant="secondary" disabled={isSaving} />}
    </Sheet>
  );
}
