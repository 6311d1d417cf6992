import type { VideoPlayer } from 'expo-video';
import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Card } from '@/components/Card';
import { Column, Row } from '@/components/Stack';
import { LiveBanners } from '@/features/live/LiveBanners';
import { LiveClock } from '@/features/live/LiveClock';
import { LiveMetric } from '@/features/live/LiveMetric';
import { useLiveWorkout } from '@/features/recording/useLiveWorkout';
import type { WorkoutClass } from '@/features/recording/workoutSetup';
import { createStyleHook } from '@/theme/createStyleHook';
import { spacing } from '@/theme/tokens';
import { EQUIPMENT_TERMS } from '@/units/equipment';

import { ClassVideoFrame } from '../ClassVideoFrame';
import { CadenceTarget } from './CadenceTarget';
import { ClassProgress } from './ClassProgress';
import { ClassResistance } from './ClassResistance';
import { ClassStrengthPanel } from './ClassStrengthPanel';
import { SegmentStatus } from './SegmentStatus';

const SIDE_WIDTHS = { machine: 272, strength: 290 };
const PROFILE_HEIGHTS = { besideVideo: 20, alone: 120 };

export interface ClassLayoutProps {
  workoutClass: WorkoutClass;
  /** Null when there is no video to show. */
  player: VideoPlayer | null;
  header: ReactElement;
  controls: ReactElement;
}

/** The video, or else the class's profile, fills the left; the right column scrolls if it must. */
export function LandscapeLayout(props: ClassLayoutProps): ReactElement {
  const { workoutClass, player, header, controls } = props;
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isStrength = useLiveWorkout(({ setup }) => setup.equipment === 'dumbbell');
  const padding = {
    paddingTop: Math.max(insets.top, spacing.sm),
    paddingBottom: Math.max(insets.bottom, spacing.sm),
    paddingLeft: Math.max(insets.left, spacing.md),
    paddingRight: Math.max(insets.right, spacing.md),
  };
  return (
    <View style={[styles.screen, padding]}>
      <Column gap="sm" flex={1}>
        {player ? (
          <ClassVideoFrame player={player} hasControls={false} style={styles.fill} />
        ) : (
          <Card style={styles.stage}>
            <LiveClock size="huge" accessory={<SegmentStatus layout="block" />} />
            <ClassProgress workoutClass={workoutClass} height={PROFILE_HEIGHTS.alone} />
          </Card>
        )}
        {isStrength ? controls : <ClassResistance />}
      </Column>
      <Column gap="sm" style={{ width: SIDE_WIDTHS[isStrength ? 'strength' : 'machine'] }}>
        <ScrollView contentContainerStyle={styles.sideContent}>
          {header}
          <LiveBanners />
          {player && (
            <>
              <SegmentStatus layout="line" />
              <ClassProgress workoutClass={workoutClass} height={PROFILE_HEIGHTS.besideVideo} />
            </>
          )}
          {isStrength ? (
            <ClassStrengthPanel workoutClass={workoutClass} />
          ) : (
            <SideMetrics hasClock={player !== null} />
          )}
          {isStrength && player && <LiveClock size="small" />}
        </ScrollView>
        {!isStrength && controls}
      </Column>
    </View>
  );
}

function SideMetrics({ hasClock }: { hasClock: boolean }): ReactElement {
  const styles = useStyles();
  const { usesPace } = EQUIPMENT_TERMS[useLiveWorkout(({ setup }) => setup.equipment)];
  const size = hasClock ? 'small' : 'medium';
  return (
    <Card style={styles.metrics}>
      <Row>
        <LiveMetric name="cadence" size={hasClock ? 'medium' : 'large'} style={styles.fill} />
        <Column flex={1}>
          <CadenceTarget />
        </Column>
      </Row>
      <Row>
        <LiveMetric name={usesPace ? 'pace' : 'power'} size={size} style={styles.fill} />
        <LiveMetric name="heartRate" size={size} style={styles.fill} />
      </Row>
      <Row>
        <LiveMetric name="distance" size={size} style={styles.fill} />
        {hasClock ? (
          <Column flex={1}>
            <LiveClock size="small" />
          </Column>
        ) : (
          <LiveMetric name="kcal" size={size} style={styles.fill} />
        )}
      </Row>
    </Card>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  screen: { flex: 1, flexDirection: 'row', gap: spacing.md, backgroundColor: colors.background },
  fill: { flex: 1 },
  stage: { flex: 1, justifyContent: 'space-between' },
  sideContent: { flexGrow: 1, gap: spacing.sm },
  metrics: {
    flexGrow: 1,
    justifyContent: 'space-around',
    gap: spacing.xxs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
  },
}));
