import type { ReactElement } from 'react';

import { Banner } from '@/components/Banner';
import type { LiveWorkout } from '@/features/recording/liveWorkout';
import { useLiveWorkout } from '@/features/recording/useLiveWorkout';
import { DEVICE_KIND_NAMES } from '@/units/equipment';

function getNotice({ setup, pauseReason, equipmentState }: LiveWorkout): string | null {
  const name = DEVICE_KIND_NAMES[setup.equipment].toLowerCase();
  if (pauseReason === 'idle') {
    return setup.equipment === 'dumbbell'
      ? 'Paused after a long rest. Log a set to carry on.'
      : 'Paused because you stopped. Start moving to carry on.';
  }
  if (pauseReason === 'disconnect') {
    return equipmentState === 'unavailable'
      ? 'Turn Bluetooth on to carry on.'
      : `Looking for your ${name}. We’ll carry on as soon as we connect.`;
  }
  if (!pauseReason && equipmentState === 'silent' && setup.equipment !== 'dumbbell') {
    return `Your ${name} isn’t sending data. Start moving, or press Start on its console.`;
  }
  return null;
}

/** Explains an automatic pause, a silent machine and a failed checkpoint. */
export function LiveBanners(): ReactElement {
  const notice = useLiveWorkout(getNotice);
  const hasCheckpointFailed = useLiveWorkout((workout) => workout.hasCheckpointFailed);
  return (
    <>
      {hasCheckpointFailed && (
        <Banner
          variant="error"
          message="We can’t save to this phone. Free up some space and keep the app open; we’ll keep trying."
        />
      )}
      {notice && <Banner variant="warning" message={notice} />}
    </>
  );
}
