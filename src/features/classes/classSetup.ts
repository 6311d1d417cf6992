import type { ClassItem } from '@/api/types';
import type { WorkoutSetup } from '@/features/recording/workoutSetup';

export function createClassSetup(classItem: ClassItem): WorkoutSetup {
  const { id, title, equipment, durationSec, videoUrl, segments } = classItem;
  return {
    title,
    equipment,
    source: 'class',
    refId: id,
    workoutClass: { id, durationSec, videoUrl, segments },
  };
}
