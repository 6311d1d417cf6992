import { useEffect, type ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { Screen } from '@/components/Screen';
import { Row } from '@/components/Stack';
import { LiveBanners } from '@/features/live/LiveBanners';
import { LiveClock } from '@/features/live/LiveClock';
import { MachineMetrics } from '@/features/live/MachineMetrics';
import { StrengthTotals } from '@/features/live/strength/StrengthTotals';
import { useIsCompact } from '@/features/live/useIsCompact';
import { useLiveWorkout } from '@/features/recording/useLiveWorkout';
import { useServices } from '@/services/ServicesContext';

import { ClassVideoFrame } from '../ClassVideoFrame';
import { CadenceTarget } from './CadenceTarget';
import { ClassProgress } from './ClassProgress';
import { ClassResistance } from './ClassResistance';
import { ClassStrengthPanel } from './ClassStrengthPanel';
import { LandscapeLayout, type ClassLayoutProps } from './LandscapeLayout';
import { SegmentStatus } from './SegmentStatus';
import { useLiveVideo } from './useLiveVideo';

const PROFILE_HEIGHTS = { regular: 44, compact: 28 };
const VIDEO_STYLES = {
  full: { aspectRatio: 16 / 9, width: '100%' },
  small: { aspectRatio: 16 / 9, width: '54%' },
} as const;

/** Live during a class. The player lives here, so that a rotation does not reload the video. */
export function LiveClass(props: Omit<ClassLayoutProps, 'player'>): ReactElement {
  const { orientation } = useServices();
  const { width, height } = useWindowDimensions();
  const player = useLiveVideo(props.workoutClass.videoUrl);

  useEffect(() => orientation.allowRotation(), [orientation]);

  const Layout = width > height ? LandscapeLayout : PortraitLayout;
  return <Layout {...props} player={player} />;
}

function PortraitLayout({
  workoutClass,
  player,
  header,
  controls,
}: ClassLayoutProps): ReactElement {
  const isStrength = useLiveWorkout(({ setup }) => setup.equipment === 'dumbbell');
  const isCompact = useIsCompact();
  const isDense = isCompact || player !== null;
  const hasSegmentLine = isStrength && !isDense;
  // A full-width video would push the metrics, or "Log set", out of the window.
  const hasSmallVideo = player !== null && (isCompact || isStrength);
  const profileHeight = PROFILE_HEIGHTS[isDense || isStrength ? 'compact' : 'regular'];
  return (
    <Screen
      footer={
        <>
          {!isStrength && <ClassResistance />}
          {controls}
        </>
      }
    >
      {header}
      <LiveBanners />
      {player && (
        <Row>
          <ClassVideoFrame
            player={player}
            hasControls={false}
            style={VIDEO_STYLES[hasSmallVideo ? 'small' : 'full']}
          />
          {hasSmallVideo && <SegmentStatus layout="stack" accessory={<LiveClock size="small" />} />}
        </Row>
      )}
      {!hasSmallVideo && (
        <>
          <LiveClock
            size={isDense ? 'large' : 'huge'}
            accessory={hasSegmentLine ? <StrengthTotals /> : <SegmentStatus layout="block" />}
          />
          <ClassProgress workoutClass={workoutClass} height={profileHeight} />
        </>
      )}
      {isStrength ? (
        <>
          {hasSegmentLine && <SegmentStatus layout="line" />}
          <ClassStrengthPanel workoutClass={workoutClass} />
        </>
      ) : (
        <MachineMetrics density={isDense ? 'dense' : 'medium'} cadenceDetail={<CadenceTarget />} />
      )}
    </Screen>
  );
}
