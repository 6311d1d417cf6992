import type { ReactElement } from 'react';

import { Banner } from '@/components/Banner';
import { useLiveWorkout } from '@/features/recording/useLiveWorkout';

import { getLiveNotice } from './getLiveNotice';

/** Explains an automatic pause, a silent machine and a failed checkpoint. */
export function LiveBanners(): ReactElement {
  const notice = useLiveWorkout(getLiveNotice);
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
