import type { JsonStorage } from '@/storage/JsonStorage';

import { CheckpointStorage } from './CheckpointStorage';
import type { Checkpoint } from './recorder/checkpoint';

interface StoredCheckpoint {
  slot: CheckpointStorage;
  checkpoint: Checkpoint;
}

/** `occupied`: the slot holds a workout that has not been restored, or reading it failed. */
type SlotState = 'unread' | 'occupied' | 'free';

/** Two checkpoint locations, so that a new workout does not overwrite one that failed to load. */
export class CheckpointSlots {
  private readonly primary: CheckpointStorage;
  private readonly fallback: CheckpointStorage;
  private readonly states = new Map<CheckpointStorage, SlotState>();

  constructor(storage: JsonStorage) {
    this.primary = new CheckpointStorage(storage);
    this.fallback = new CheckpointStorage(storage.createScope('fallback'));
    this.states.set(this.primary, 'unread').set(this.fallback, 'unread');
  }

  /** Reads the slots that are not known to be free. Never rejects. */
  async findCheckpoint(): Promise<StoredCheckpoint | null> {
    for (const [slot, state] of this.states) {
      if (state === 'free') continue;
      const checkpoint = await slot.read().catch(() => undefined);
      this.states.set(slot, checkpoint === null ? 'free' : 'occupied');
      if (checkpoint) return { slot, checkpoint };
    }
    return null;
  }

  /** The restored workout clears the slot before another one can start. */
  markRestored(slot: CheckpointStorage): void {
    this.states.set(slot, 'free');
  }

  getFreeSlot(): CheckpointStorage {
    return this.states.get(this.primary) === 'occupied' ? this.fallback : this.primary;
  }
}
