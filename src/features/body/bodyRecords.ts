import type { ApiClient } from '@/api/ApiClient';
import type { BodyRecord } from '@/api/types';
import type { JsonStorage } from '@/storage/JsonStorage';
import { SyncedTimeline } from '@/sync/SyncedTimeline';
import type { UploadQueue } from '@/sync/UploadQueue';

type BodyRecordInput = Pick<BodyRecord, 'id' | 'source' | 'weightKg'> &
  Partial<Pick<BodyRecord, 'bodyFatPct' | 'muscleKg' | 'waterPct'>> & {
    measuredAtMs: number;
    heightCm: number;
  };

export function buildBodyRecord({
  measuredAtMs,
  heightCm,
  ...values
}: BodyRecordInput): BodyRecord {
  return {
    bodyFatPct: null,
    muscleKg: null,
    waterPct: null,
    ...values,
    measuredAt: new Date(measuredAtMs).toISOString(),
    bmi: values.weightKg / (heightCm / 100) ** 2,
  };
}

export function createBodyRecordTimeline(
  storage: JsonStorage,
  api: ApiClient,
  uploadQueue: UploadQueue,
): SyncedTimeline<BodyRecord> {
  return new SyncedTimeline<BodyRecord>({
    kind: 'bodyRecord',
    storage,
    uploadQueue,
    getTimeMs: (record) => Date.parse(record.measuredAt),
    sendItem: (body) => api.post('/body-records', { body }),
    sendDeletion: (id) => api.delete('/body-records/{record_id}', { path: { record_id: id } }),
    fetchChanges: (afterRevision) => api.get('/body-records/changes', { query: { afterRevision } }),
  });
}
