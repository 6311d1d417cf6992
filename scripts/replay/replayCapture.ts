import type { ReplayResult } from './capture';
import { replayPackets, type IdentifiedPacket } from './replayPackets';
import { replayWorkout, type WorkoutCapture } from './replayWorkout';

/** `capture` is the parsed content of a capture file, in either of its two forms. */
export function replayCapture(capture: unknown): ReplayResult {
  if (Array.isArray(capture)) return replayPackets(capture as IdentifiedPacket[]);
  if (Array.isArray((capture as Partial<WorkoutCapture> | null)?.packets)) {
    return replayWorkout(capture as WorkoutCapture);
  }
  throw new Error('A capture must be an array of packets, or an object with a "packets" array');
}
