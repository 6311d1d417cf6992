/**
 * The messages from the phone to the TV. The receiver in server/homestretch/cast is type-checked
 * against this file. Each message is a complete, display-ready state, so a lost one needs no retry.
 */
import type { ColorName } from '../theme/colors';

export const CAST_NAMESPACE = 'urn:x-cast:app.homestretch.workout';

export interface CastMetric {
  label: string;
  value: string;
  unit?: string;
  tone: ColorName;
  caption?: { text: string; tone: ColorName };
  /** One value per second, oldest first; null is a gap. */
  trend?: (number | null)[];
}

/** What to do now: the class's segment, the remainder of a target, or the exercise. */
export interface CastGuidance {
  title: string;
  subtitle?: string;
  countdown?: string;
  detail?: string;
  isComplete: boolean;
}

export interface CastWorkoutMessage {
  type: 'workout';
  title: string;
  equipment: string;
  /** The active time, which is also the position in the class and its video. */
  elapsedSec: number;
  elapsedText: string;
  /** Null while recording. */
  pauseText: string | null;
  guidance: CastGuidance | null;
  /** Empty outside a class. `intensity` is 0–1. */
  segments: { durationSec: number; intensity: number }[];
  /** 0–1; null without a target. */
  targetProgress: number | null;
  videoUrl: string | null;
  primaryMetrics: CastMetric[];
  secondaryMetrics: CastMetric[];
}

export interface CastSummaryMessage {
  type: 'summary';
  title: string;
  equipment: string;
  /** The two headline totals come first. */
  totals: CastMetric[];
}

export type CastMessage = CastWorkoutMessage | CastSummaryMessage | { type: 'idle' };
