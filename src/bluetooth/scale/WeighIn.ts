import type { GattLink } from '@/services/bluetoothCentral';
import type { Cancel, Clock } from '@/services/clock';

import type { LinkLease } from '../DeviceConnection';
import type { Measurement } from '../measurement';
import { CharacteristicUuid } from '../uuids';
import { createScaleReading, type ScaleReading } from './scaleReading';
import { selectScaleUser, writeScaleTime, type ScaleUser } from './scaleSetup';

const MIN_WEIGHT_KG = 10;
const MAX_WEIGHT_KG = 250;
const TIMEOUT_MS = 60_000;
const STABLE_DURATION_MS = 2_000;
/** 0.1 kg, with a margin for floating-point error. */
const STABLE_TOLERANCE_KG = 0.1001;
/** How long a stable weight waits for body composition that has not started to arrive. */
const COMPOSITION_TIMEOUT_MS = 3_000;
const TIMESTAMP_TOLERANCE_MS = 30_000;
/** A scale sends its stored readings within this time of connecting. */
const REPLAY_WINDOW_MS = 3_000;

/**
 * `complete` and `timeout` are final. After `outOfRange` the weigh-in accepts another weight, and
 * also after `noUserSlot`, because some scales weigh guests. `noUserSlot` replaces `timeout`.
 */
export type WeighInProgress =
  | { status: 'connecting' | 'waiting' | 'noUserSlot' | 'timeout' }
  | { status: 'measuring' | 'outOfRange'; weightKg: number }
  | { status: 'complete'; reading: ScaleReading };

/** One attempt to read a stable weight. It starts on construction and owns `lease`. */
export class WeighIn {
  private readonly startedAtMs: number;
  private readonly cancelTimeout: Cancel;
  private cancelStabilityTimer: Cancel | null = null;
  private linkOpenedAtMs = 0;
  private isScaleTimeSet = false;
  private isCompositionSupported = false;
  private userIndex: number | null = null;
  private timeoutStatus: 'timeout' | 'noUserSlot' = 'timeout';
  private isCancelled = false;
  private isIgnoringRecord = false;
  /** `firstWeightKg` anchors the tolerance, so that a slow drift does not count as stable. */
  private candidate: { firstWeightKg: number; weightKg: number } | null = null;
  private composition: Measurement | null = null;

  constructor(
    private readonly lease: LinkLease,
    private readonly clock: Clock,
    private readonly user: ScaleUser,
    private readonly onProgress: (progress: WeighInProgress) => void,
  ) {
    this.startedAtMs = clock.getTimeMs();
    this.cancelTimeout = clock.setTimeout(
      () => this.finish({ status: this.timeoutStatus }),
      TIMEOUT_MS,
    );
    onProgress({ status: 'connecting' });
    lease.subscribeToMeasurements((measurement) => this.handleMeasurement(measurement));
    lease.subscribeToLink((link) => void this.prepareScale(link));
  }

  cancel(): void {
    this.isCancelled = true;
    this.cancelTimeout();
    this.cancelStabilityTimer?.();
    this.lease.release();
  }

  private finish(progress: WeighInProgress): void {
    this.cancel();
    this.onProgress(progress);
  }

  private async prepareScale(link: GattLink): Promise<void> {
    this.linkOpenedAtMs = this.clock.getMonotonicMs();
    this.isCompositionSupported = link.hasCharacteristic(
      CharacteristicUuid.bodyCompositionMeasurement,
    );
    if (!this.candidate) this.onProgress({ status: 'waiting' });
    this.isScaleTimeSet = await writeScaleTime(link, this.clock.getTimeMs());
    // Registering would take one of the scale's few user slots.
    if (this.isCancelled) return;
    const selection = await selectScaleUser(link, this.clock, this.user);
    if (selection === 'noUserSlot') this.reportNoUserSlot();
    else this.userIndex = selection;
  }

  private reportNoUserSlot(): void {
    this.timeoutStatus = 'noUserSlot';
    if (!this.isCancelled && !this.candidate) this.onProgress({ status: 'noUserSlot' });
  }

  private isReplayed(measuredAtMs: number | undefined): boolean {
    if (measuredAtMs === undefined) return false;
    const isCurrent =
      measuredAtMs >= this.startedAtMs - TIMESTAMP_TOLERANCE_MS &&
      measuredAtMs <= this.clock.getTimeMs() + TIMESTAMP_TOLERANCE_MS;
    // A scale whose clock cannot be set may put a wrong time on a live reading.
    const isInReplayWindow = this.clock.getMonotonicMs() - this.linkOpenedAtMs <= REPLAY_WINDOW_MS;
    return !isCurrent && (this.isScaleTimeSet || isInReplayWindow);
  }

  private handleMeasurement({ measuredAtMs, userIndex, weightKg, ...rest }: Measurement): void {
    const hasComposition = weightKg === undefined || Object.keys(rest).length > 0;
    // A composition packet without a timestamp belongs to the preceding packet's record.
    if (measuredAtMs !== undefined || !hasComposition) {
      const isOtherUser =
        userIndex !== undefined && this.userIndex !== null && userIndex !== this.userIndex;
      this.isIgnoringRecord = isOtherUser || this.isReplayed(measuredAtMs);
    }
    if (this.isIgnoringRecord) return;

    if (weightKg !== undefined) this.handleWeight(weightKg);
    if (hasComposition) this.composition = { ...this.composition, ...rest };
  }

  private handleWeight(weightKg: number): void {
    if (this.candidate) {
      if (Math.abs(weightKg - this.candidate.firstWeightKg) <= STABLE_TOLERANCE_KG) {
        this.candidate.weightKg = weightKg;
        return;
      }
      this.cancelStabilityTimer?.();
      this.candidate = null;
      this.composition = null;
      if (weightKg === 0) this.onProgress({ status: 'waiting' });
    }
    if (weightKg === 0) return;

    const candidate = { firstWeightKg: weightKg, weightKg };
    this.candidate = candidate;
    this.cancelStabilityTimer = this.clock.setTimeout(
      () => this.handleStableWeight(candidate.weightKg),
      STABLE_DURATION_MS,
    );
    this.onProgress({ status: 'measuring', weightKg });
  }

  private handleStableWeight(weightKg: number): void {
    if (weightKg < MIN_WEIGHT_KG || weightKg > MAX_WEIGHT_KG) {
      this.onProgress({ status: 'outOfRange', weightKg });
      return;
    }
    const completeWeighIn = (): void => {
      const reading = createScaleReading(weightKg, this.composition ?? {});
      this.finish({ status: 'complete', reading });
    };
    if (this.composition || !this.isCompositionSupported) completeWeighIn();
    else this.cancelStabilityTimer = this.clock.setTimeout(completeWeighIn, COMPOSITION_TIMEOUT_MS);
  }
}
