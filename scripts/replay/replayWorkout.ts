import type { Equipment } from '@/api/types';
import { CharacteristicUuid, normalizeUuid } from '@/bluetooth/uuids';
import { WorkoutRecorder } from '@/features/recording/recorder/WorkoutRecorder';

import {
  decodePacket,
  listMismatches,
  type Packet,
  type ReplayResult,
  type Values,
} from './capture';

interface TimedPacket extends Packet {
  offsetMs: number;
}

export interface WorkoutCapture {
  packets: TimedPacket[];
  expected?: Values;
}

const RELATIVE_TOLERANCE = 0.03;

const EQUIPMENT_BY_CHARACTERISTIC = new Map<string, Equipment>([
  [CharacteristicUuid.indoorBikeData, 'bike'],
  [CharacteristicUuid.rowerData, 'rower'],
  [CharacteristicUuid.crossTrainerData, 'elliptical'],
  [CharacteristicUuid.dumbbellData, 'dumbbell'],
]);

/** Records one workout from the first packet to the last, for a user of unknown weight. */
export function replayWorkout({ packets, expected = {} }: WorkoutCapture): ReplayResult {
  const events = packets
    .map((packet) => {
      const measurement = decodePacket(packet);
      if (!Number.isFinite(packet.offsetMs)) {
        throw new Error(`offsetMs must be a number: ${JSON.stringify(packet)}`);
      }
      return { timeMs: packet.offsetMs, uuid: normalizeUuid(packet.characteristic), measurement };
    })
    .sort((a, b) => a.timeMs - b.timeMs);
  const equipment = events.map(({ uuid }) => EQUIPMENT_BY_CHARACTERISTIC.get(uuid)).find(Boolean);

  const recorder = new WorkoutRecorder({
    id: 'replay',
    setup: { title: 'Replay', equipment: equipment ?? 'bike', source: 'free', refId: null },
    startedAtMs: Math.floor(events[0]?.timeMs ?? 0),
    timeZone: 'UTC',
    utcOffsetMin: 0,
  });
  for (const { timeMs, uuid, measurement } of events) {
    if (uuid === CharacteristicUuid.heartRateMeasurement) {
      recorder.addHeartRate('strap', measurement.heartRateBpm, timeMs);
    } else {
      recorder.addMeasurement(measurement, timeMs);
    }
  }

  const workout = recorder.finish(events.at(-1)?.timeMs ?? 0, null);
  const { durationSec, distanceM, kcal, kcalSource, avgPowerW, avgHr } = workout;
  return {
    output: { durationSec, distanceM, kcal, kcalSource, avgPowerW, avgHr },
    mismatches: listMismatches(
      { ...workout },
      expected,
      Object.keys(expected),
      (expectedValue) => Math.abs(expectedValue) * RELATIVE_TOLERANCE,
    ),
  };
}
