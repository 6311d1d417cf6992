import type { Sample } from '@/api/types';
import { roundTo } from '@/units/numbers';

/**
 * Returns the highest mean power over `windowSec` consecutive active seconds, or null when the
 * workout is shorter than that or has no power. Seconds without a power value count as 0 W.
 */
export function findBestAveragePower(samples: readonly Sample[], windowSec: number): number | null {
  const powerBySecond = new Float64Array((samples.at(-1)?.t ?? -1) + 1);
  for (const { t, power } of samples) powerBySecond[t] = power ?? 0;

  let windowWorkJ = 0;
  let bestWorkJ = 0;
  powerBySecond.forEach((power, t) => {
    windowWorkJ += power - (powerBySecond[t - windowSec] ?? 0);
    if (t >= windowSec - 1) bestWorkJ = Math.max(bestWorkJ, windowWorkJ);
  });
  return bestWorkJ > 0 ? roundTo(bestWorkJ / windowSec, 1) : null;
}
