import type { Sample } from '@/api/types';
import type { JsonStorage } from '@/storage/JsonStorage';
import { RecordTable } from '@/storage/RecordTable';

/** About 150 kB of JSON; Android cannot read a value of more than about 2 MB. */
const SAMPLES_PER_CHUNK = 1_800;

interface Manifest {
  id: string;
  chunkCount: number;
}

function listChunkKeys({ id, chunkCount }: Manifest): string[] {
  return Array.from({ length: chunkCount }, (_, chunkIndex) => `${id}/${chunkIndex}`);
}

/** The samples of saved workouts, in chunks. */
export class SampleStorage {
  private readonly manifests: RecordTable<Manifest>;
  private readonly chunks: JsonStorage;

  constructor(storage: JsonStorage) {
    this.manifests = new RecordTable(storage.createScope('manifests'));
    this.chunks = storage.createScope('chunks');
  }

  /** Returns the ids of the workouts that have samples here, in the order they were written. */
  async listWorkoutIds(): Promise<string[]> {
    return (await this.manifests.list()).map((manifest) => manifest.id);
  }

  /** Returns null when none are stored. A corrupt chunk is a gap; a failed read rejects. */
  async read(workoutId: string): Promise<Sample[] | null> {
    const manifest = await this.manifests.get(workoutId);
    if (!manifest) return null;
    const chunks = await Promise.all(
      listChunkKeys(manifest).map((key) => this.chunks.read<Sample[]>(key)),
    );
    return chunks.flatMap((chunk) => chunk ?? []);
  }

  async write(workoutId: string, samples: Sample[]): Promise<void> {
    const manifest = { id: workoutId, chunkCount: Math.ceil(samples.length / SAMPLES_PER_CHUNK) };
    await this.chunks.writeMany(
      listChunkKeys(manifest).map((key, chunkIndex) => [
        key,
        samples.slice(chunkIndex * SAMPLES_PER_CHUNK, (chunkIndex + 1) * SAMPLES_PER_CHUNK),
      ]),
    );
    await this.manifests.put(manifest);
  }

  async remove(workoutId: string): Promise<void> {
    const manifest = await this.manifests.get(workoutId);
    if (!manifest) return;
    await this.manifests.remove(workoutId);
    await this.chunks.remove(...listChunkKeys(manifest));
  }
}
