import { useStore } from 'zustand';

import type { UploadOperation, UploadQueue } from './UploadQueue';

/** Returns the record's pending or rejected operation, or undefined when it is backed up. */
export function useUploadOperation(
  uploadQueue: UploadQueue,
  recordId: string,
): UploadOperation | undefined {
  return useStore(uploadQueue.store, ({ operations }) =>
    operations.find((operation) => operation.recordId === recordId),
  );
}
