/** The messages between watch and phone. targets/watch/Messages.swift declares the same types. */
import type { Equipment } from '@/api/types';
import { EQUIPMENT_KINDS } from '@/units/equipment';

export const PROTOCOL_VERSION = 1;

const WORKOUT_COMMAND_TYPES = ['pause', 'resume', 'end', 'discard'] as const;

export interface WorkoutCommand {
  type: (typeof WORKOUT_COMMAND_TYPES)[number];
  workoutId: string;
}

export type WatchCommand =
  | { type: 'sync'; heartRateBpm?: number }
  | { type: 'start'; equipment: Equipment }
  | { type: 'dismiss' }
  | WorkoutCommand;

export type WatchRequest = WatchCommand & {
  version: number;
  /** Random, and new for each launch of the watch app. */
  senderId: string;
  /** Rises with each request of one `senderId`. */
  sequence: number;
  sentAtMs: number;
};

export interface StartOption {
  equipment: Equipment;
  title: string;
  subtitle: string;
}

export interface WatchNotice {
  kind: 'progress' | 'success' | 'warning';
  title: string;
  message: string;
}

export interface WatchMetric {
  label: string;
  value: string;
  unit: string;
  /** A colour name of the theme. */
  tone: string;
}

export interface WatchWorkout {
  id: string;
  equipment: Equipment;
  title: string;
  durationSec: number;
  time: string;
  /** Says why the workout's clock is stopped. Absent while it is recording. */
  pauseLabel?: string;
  canResume: boolean;
  /** False below the minimum duration, where ending means discarding. */
  canSave: boolean;
  metrics: WatchMetric[];
}

/** The whole content of the watch's screen. */
export type WatchDisplay =
  { options: StartOption[] } | { notice: WatchNotice } | { workout: WatchWorkout };

export type ProtocolError = 'malformedRequest' | 'unsupportedVersion';

/** `sequence` is that of the request. */
export type WatchReply = { version: number } & (
  ({ sequence: number } & WatchDisplay) | { error: ProtocolError }
);

type Fields = Partial<Record<string, unknown>>;

function parseFields(json: string): Fields {
  try {
    return Object(JSON.parse(json));
  } catch {
    return {};
  }
}

function isCommand({ type, heartRateBpm, equipment, workoutId }: Fields): boolean {
  if (type === 'sync') return heartRateBpm === undefined || Number.isInteger(heartRateBpm);
  if (type === 'start') return EQUIPMENT_KINDS.some((kind) => kind === equipment);
  if (type === 'dismiss') return true;
  return WORKOUT_COMMAND_TYPES.some((name) => name === type) && typeof workoutId === 'string';
}

function isRequest(fields: Fields): fields is Fields & WatchRequest {
  return (
    typeof fields.senderId === 'string' &&
    Number.isSafeInteger(fields.sequence) &&
    Number.isFinite(fields.sentAtMs) &&
    isCommand(fields)
  );
}

/** Ignores unknown fields, so that an optional field can be added without a new version. */
export function parseRequest(json: string): WatchRequest | ProtocolError {
  const fields = parseFields(json);
  if (typeof fields.version !== 'number') return 'malformedRequest';
  if (fields.version !== PROTOCOL_VERSION) return 'unsupportedVersion';
  return isRequest(fields) ? fields : 'malformedRequest';
}
