import { useKeepAwake } from 'expo-keep-awake';
import { router, Stack, useFocusEffect } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useState, type ReactElement } from 'react';
import { useStore } from 'zustand';

import { Screen } from '@/components/Screen';
import { useAccount } from '@/features/account/AccountContext';
import { CastButton } from '@/features/cast/CastButton';
import { CastSheet } from '@/features/cast/CastSheet';
import { LiveClass } from '@/features/classes/live/LiveClass';
import { useLiveWorkout } from '@/features/recording/useLiveWorkout';

import { LiveBanners } from './LiveBanners';
import { LiveClock } from './LiveClock';
import { LiveControls } from './LiveControls';
import { LiveHeader } from './LiveHeader';
import { LiveSheet } from './LiveSheet';
import { MachineMetrics } from './MachineMetrics';
import { ResistanceControl } from './ResistanceControl';
import { StrengthPanel } from './strength/StrengthPanel';
import { StrengthTotals } from './strength/StrengthTotals';
import { TargetProgress, TargetStatus } from './TargetProgress';

export function LiveScreen(): ReactElement {
  const hasWorkout = useStore(useAccount().recording.store, ({ workout }) => workout !== null);
  return (
    <>
      <Stack.Screen options={{ gestureEnabled: false }} />
      {hasWorkout ? <RunningWorkout /> : <LiveExit />}
    </>
  );
}

function RunningWorkout(): ReactElement {
  const { recording } = useAccount();
  const { workoutClass } = useLiveWorkout(({ setup }) => setup);
  const isPaused = useLiveWorkout(({ pauseReason }) => pauseReason !== null);
  const [isEndRequested, setIsEndRequested] = useState(false);
  const [isCastSheetOpen, setIsCastSheetOpen] = useState(false);
  // The watch can resume the workout while the question is open.
  if (isEndRequested && !isPaused) setIsEndRequested(false);

  function requestEnd(): void {
    recording.pause();
    setIsEndRequested(true);
  }

  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  usePreventRemove(true, requestEnd);

  const slots = {
    header: <LiveHeader action={<CastButton onPress={() => setIsCastSheetOpen(true)} />} />,
    controls: <LiveControls onEnd={requestEnd} />,
  };
  return (
    <>
      {workoutClass ? (
        <LiveClass workoutClass={workoutClass} {...slots} />
      ) : (
        <FreeWorkout {...slots} />
      )}
      <LiveSheet
        isEndRequested={isEndRequested}
        onEndRequestedChange={setIsEndRequested}
        fallback={isCastSheetOpen ? <CastSheet onClose={() => setIsCastSheetOpen(false)} /> : null}
      />
    </>
  );
}

interface FreeWorkoutProps {
  header: ReactElement;
  controls: ReactElement;
}

function FreeWorkout({ header, controls }: FreeWorkoutProps): ReactElement {
  const { equipment, target } = useLiveWorkout(({ setup }) => setup);
  return (
    <Screen
      footer={
        <>
          {equipment !== 'dumbbell' && <ResistanceControl />}
          {controls}
        </>
      }
    >
      {header}
      <LiveBanners />
      {equipment === 'dumbbell' ? (
        <>
          <LiveClock size="huge" accessory={<StrengthTotals />} />
          {target && <TargetProgress target={target} />}
          {target && <TargetStatus target={target} layout="line" />}
          <StrengthPanel />
        </>
      ) : (
        <>
          <LiveClock accessory={target && <TargetStatus target={target} />} />
          {target && <TargetProgress target={target} />}
          <MachineMetrics />
        </>
      )}
    </Screen>
  );
}

/** Leads to the Summary of a saved workout, and back from a discarded one. */
function LiveExit(): ReactElement {
  const workoutId = useStore(useAccount().recording.store, (state) => state.savedWorkout?.id);
  useFocusEffect(() => {
    if (workoutId) router.replace({ pathname: '/workouts/[workoutId]', params: { workoutId } });
    else router.back();
  });
  return <Screen />;
}
