import pLimit from 'p-limit';

import type { JsonStorage } from '@/storage/JsonStorage';

import type { Checkpoint, RecorderLogs, RecorderState } from './recorder/checkpoint';
import type { WorkoutHeader } from './workoutSetup';

type LogName = keyof RecorderLogs;

/** The record that each checkpoint replaces. `tail` holds the elements after the full chunks. */
interface Head {
  workoutId: string;
  state: RecorderState;
  isEnded?: boolean;
  logs: Record<LogName, { chunkCount: number; tail: unknown[] }>;
}

/** How much of one log is already stored in chunks. */
interface Cursor {
  chunkCount: number;
  elementCount: number;
}

const HEADER_KEY = 'header';
const HEAD_KEY = 'head';
/** Each length keeps a chunk of the largest possible elements below 3 kB. */
const CHUNK_LENGTHS: Record<LogName, number> = { samples: 30, pauseSpans: 40, setChanges: 10 };
const LOG_NAMES = Object.keys(CHUNK_LENGTHS) as LogName[];

function mapLogs<Value>(getValue: (name: LogName) => Value): Record<LogName, Value> {
  return {
    samples: getValue('samples'),
    pauseSpans: getValue('pauseSpans'),
    setChanges: getValue('setChanges'),
  };
}

function createCursors(): Record<LogName, Cursor> {
  return mapLogs(() => ({ chunkCount: 0, elementCount: 0 }));
}

function listChunkKeys(name: LogName, chunkCount: number): string[] {
  return Array.from({ length: chunkCount }, (_, index) => `${name}/${index}`);
}

/**
 * Stores the running workout at a constant cost per checkpoint. Full chunks are written once, and
 * before the head that counts them, so a kill between two writes leaves the previous checkpoint.
 */
export class CheckpointStorage {
  private readonly runInOrder = pLimit(1);
  private storedWorkoutId: string | null = null;
  private cursors = createCursors();

  constructor(private readonly storage: JsonStorage) {}

  /** Rejects when the storage fails, so that a failure is not mistaken for "no checkpoint". */
  read(): Promise<Checkpoint | null> {
    return this.runInOrder(async () => {
      const head = await this.storage.read<Head>(HEAD_KEY);
      const header = head && (await this.storage.read<WorkoutHeader>(HEADER_KEY));
      if (!head || !header || header.id !== head.workoutId) return null;

      const logs = mapLogs((): unknown[] => []);
      for (const name of LOG_NAMES) {
        const { chunkCount, tail } = head.logs[name];
        const keys = listChunkKeys(name, chunkCount);
        const elements = (await Promise.all(keys.map((key) => this.readChunk(key)))).flat();
        this.cursors[name] = { chunkCount, elementCount: elements.length };
        logs[name] = elements.concat(tail);
      }
      this.storedWorkoutId = header.id;
      return { header, state: head.state, isEnded: head.isEnded, logs: logs as RecorderLogs };
    });
  }

  /** After a rejection, the next call also writes whatever this one did not. */
  write({ header, state, logs, isEnded }: Checkpoint): Promise<void> {
    // The logs keep growing while the write waits; `state` describes only these elements.
    const lengths = mapLogs((name) => logs[name].length);
    return this.runInOrder(async () => {
      if (this.storedWorkoutId !== header.id) {
        await this.storage.write(HEADER_KEY, header);
        this.storedWorkoutId = header.id;
        this.cursors = createCursors();
      }
      for (const name of LOG_NAMES) await this.writeFullChunks(name, logs[name], lengths[name]);
      const head: Head = {
        workoutId: header.id,
        state,
        isEnded,
        logs: mapLogs((name) => {
          const { chunkCount, elementCount } = this.cursors[name];
          return { chunkCount, tail: logs[name].slice(elementCount, lengths[name]) };
        }),
      };
      await this.storage.write(HEAD_KEY, head);
    });
  }

  clear(): Promise<void> {
    return this.runInOrder(async () => {
      await this.storage.remove(HEAD_KEY);
      const chunkKeys = LOG_NAMES.flatMap((name) =>
        listChunkKeys(name, this.cursors[name].chunkCount),
      );
      this.storedWorkoutId = null;
      await this.storage.remove(HEADER_KEY, ...chunkKeys);
    });
  }

  /** A chunk that fails twice loses only its own elements; the totals are in the head. */
  private async readChunk(key: string): Promise<unknown[]> {
    const readOnce = (): Promise<unknown[] | null> => this.storage.read<unknown[]>(key);
    return (
      (await readOnce()
        .catch(readOnce)
        .catch(() => null)) ?? []
    );
  }

  private async writeFullChunks(
    name: LogName,
    log: readonly unknown[],
    length: number,
  ): Promise<void> {
    const cursor = this.cursors[name];
    const chunkLength = CHUNK_LENGTHS[name];
    while (length - cursor.elementCount >= chunkLength) {
      const chunk = log.slice(cursor.elementCount, cursor.elementCount + chunkLength);
      await this.storage.write(`${name}/${cursor.chunkCount}`, chunk);
      cursor.chunkCount += 1;
      cursor.elementCount += chunkLength;
    }
  }
}
