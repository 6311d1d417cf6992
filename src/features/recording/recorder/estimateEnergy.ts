import type { Equipment } from '@/api/types';

const JOULES_PER_KCAL = 4184;
const MUSCLE_EFFICIENCY = 0.24;

/** Metabolic equivalents (kcal per kg per hour) at moderate effort. */
const MET_BY_EQUIPMENT: Record<Equipment, number> = {
  bike: 6.8,
  rower: 7,
  ski: 6.8,
  elliptical: 5,
  dumbbell: 3.5,
};

export function estimateKcalFromWork(workJ: number): number {
  return workJ / JOULES_PER_KCAL / MUSCLE_EFFICIENCY;
}

export function estimateKcalFromWeight(
  equipment: Equipment,
  weightKg: number,
  durationSec: number,
): number {
  return (MET_BY_EQUIPMENT[equipment] * weightKg * durationSec) / 3600;
}
