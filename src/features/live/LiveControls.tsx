import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { Row } from '@/components/Stack';
import { useAccount } from '@/features/account/AccountContext';
import { canResumeWorkout } from '@/features/recording/liveWorkout';
import { useLiveWorkout } from '@/features/recording/useLiveWorkout';
import { requiresConnection } from '@/features/recording/workoutSetup';

export function LiveControls({ onEnd }: { onEnd: () => void }): ReactElement {
  const { recording } = useAccount();
  const pauseReason = useLiveWorkout((workout) => workout.pauseReason);
  const isMachine = useLiveWorkout(({ setup }) => requiresConnection(setup.equipment));
  const canResume = useLiveWorkout(canResumeWorkout);
  const pauseLabel = pauseReason ? 'Stay paused' : 'Pause';
  return (
    <Row>
      <Button
        label={canResume ? 'Resume' : pauseLabel}
        icon={canResume ? Play : Pause}
        isIconFilled
        size="large"
        // With dumbbells, "Log set" is the leading action.
        variant={canResume || (isMachine && !pauseReason) ? 'primary' : 'secondary'}
        onPress={() => (canResume ? recording.resume() : recording.pause())}
        style={{ flex: 2 }}
      />
      <Button label="End" size="large" variant="secondary" onPress={onEnd} style={{ flex: 1 }} />
    </Row>
  );
}
