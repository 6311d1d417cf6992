import { createStore } from 'zustand/vanilla';

import type { RecordingManager } from '@/features/recording/RecordingManager';
import type { Cancel } from '@/services/clock';
import type { JsonStorage } from '@/storage/JsonStorage';

import { clampLevel, findTargetLevel } from './classTargets';

const ENABLED_KEY = 'isAutoResistanceEnabled';
const RETRY_DELAY_SEC = 5;

interface AutoResistanceState {
  /** Off until the member turns it on; the choice is kept for later classes. */
  isEnabled: boolean;
  /** Levels added to each target of the current workout. */
  offset: number;
  /** True from a command that the machine did not accept until one that it did. */
  hasFailed: boolean;
}

interface Command {
  level: number;
  /** The workout's active time from which a failed command is repeated. */
  retryAtSec: number;
}

/** Sets a controllable machine's resistance from the running class. It needs no mounted screen. */
export class AutoResistance {
  readonly store = createStore<AutoResistanceState>(() => ({
    isEnabled: false,
    offset: 0,
    hasFailed: false,
  }));
  private lastCommand: Command | null = null;
  private unsubscribe: Cancel | undefined;

  constructor(
    private readonly storage: JsonStorage,
    private readonly recording: RecordingManager,
  ) {}

  async load(): Promise<void> {
    this.store.setState({ isEnabled: (await this.storage.read<boolean>(ENABLED_KEY)) ?? false });
    this.unsubscribe = this.recording.store.subscribe(({ workout }) => {
      if (!workout) this.store.setState({ offset: 0, hasFailed: false });
      this.applyTarget();
    });
  }

  setEnabled(isEnabled: boolean): void {
    this.store.setState({ isEnabled, hasFailed: false });
    this.applyTarget();
    // After a failed write, the choice still holds until the app closes.
    this.storage.write(ENABLED_KEY, isEnabled).catch(() => undefined);
  }

  /** Sets the offset that makes the current segment's resistance `level`. */
  adjustToLevel(level: number): void {
    const { workout } = this.recording.store.getState();
    const targetLevel = workout && findTargetLevel(workout);
    if (!workout?.resistanceRange || targetLevel === null) return;
    this.store.setState({ offset: clampLevel(level, workout.resistanceRange) - targetLevel });
    this.lastCommand = null;
    this.applyTarget();
  }

  dispose(): void {
    this.unsubscribe?.();
  }

  /** Sends each level once, so that a change on the machine's console lasts until the next one. */
  private applyTarget(): void {
    const { isEnabled, offset } = this.store.getState();
    const { workout } = this.recording.store.getState();
    const targetLevel = workout && findTargetLevel(workout);
    if (!isEnabled || !workout?.resistanceRange || targetLevel === null) {
      // Covers a disconnection, after which the level is sent again.
      this.lastCommand = null;
      return;
    }
    const level = clampLevel(targetLevel + offset, workout.resistanceRange);
    const elapsedSec = workout.totals.durationSec;
    if (this.lastCommand?.level === level && elapsedSec < this.lastCommand.retryAtSec) return;
    void this.sendLevel(level, elapsedSec);
  }

  private async sendLevel(level: number, elapsedSec: number): Promise<void> {
    const command = { level, retryAtSec: Infinity };
    this.lastCommand = command;
    const isAccepted = await this.recording.setResistance(level);
    if (this.lastCommand !== command) return;
    if (!isAccepted) command.retryAtSec = elapsedSec + RETRY_DELAY_SEC;
    this.store.setState({ hasFailed: !isAccepted });
  }
}
