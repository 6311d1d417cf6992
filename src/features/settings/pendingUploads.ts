import type { UploadOperation } from '@/sync/UploadQueue';

const NOUNS_BY_KIND: Record<string, string> = {
  workout: 'workout',
  bodyRecord: 'weigh-in',
  profile: 'profile change',
  device: 'device change',
  enrollment: 'plan change',
};

function getNoun({ kind, payload }: UploadOperation): string {
  return payload === null ? 'deletion' : (NOUNS_BY_KIND[kind] ?? 'change');
}

/** Returns, for example, "2 workouts, 1 weigh-in". */
export function describePendingUploads(operations: UploadOperation[]): string {
  const nouns = operations.map(getNoun);
  return [...new Set(nouns)]
    .map((noun) => {
      const count = nouns.filter((candidate) => candidate === noun).length;
      return `${count} ${noun}${count === 1 ? '' : 's'}`;
    })
    .join(', ');
}
