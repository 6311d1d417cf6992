import type { LiveWorkout } from '@/features/recording/liveWorkout';
import { DEVICE_KIND_NAMES } from '@/units/equipment';

/** Explains an automatic pause or a silent machine. */
export function getLiveNotice({ setup, pauseReason, equipmentState }: LiveWorkout): string | null {
  const name = DEVICE_KIND_NAMES[setup.equipment].toLowerCase();
  if (pauseReason === 'idle') {
    return setup.equipment === 'dumbbell'
      ? 'Paused after a long rest. Log a set to carry on.'
      : 'Paused because you stopped. Start moving to carry on.';
  }
  if (pauseReason === 'disconnect') {
    if (setup.equipment === 'dumbbell') {
      return 'We lost your dumbbells. Resume to enter reps by hand, or end the workout here.';
    }
    return equipmentState === 'unavailable'
      ? 'Turn Bluetooth on to carry on.'
      : `Looking for your ${name}. We’ll carry on as soon as we connect.`;
  }
  if (!pauseReason && equipmentState === 'silent' && setup.equipment !== 'dumbbell') {
    return `Your ${name} isn’t sending data. Start moving, or press Start on its console.`;
  }
  return null;
}
