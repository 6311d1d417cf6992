import type { DistanceUnit, Leaderboard, LeaderboardEntry, LeaderboardUnit } from '@/api/types';
import { formatRelativeDay, formatShortDate, formatTimeOfDay, formatWeekday } from '@/units/dates';
import { formatDistance, formatNumber, joinQuantity, type Quantity } from '@/units/quantities';

export type FormatValue = (value: number) => Quantity;

export function createValueFormatter(
  unit: LeaderboardUnit,
  distanceUnit: DistanceUnit,
): FormatValue {
  return (value) =>
    unit === 'm' ? formatDistance(value, distanceUnit) : formatNumber(value, unit);
}

export function formatEntryName({ displayName, isOwn }: LeaderboardEntry): string {
  return isOwn ? 'You' : displayName;
}

export function describeEntry(entry: LeaderboardEntry, formatValue: FormatValue): string {
  return `Rank ${entry.rank}, ${formatEntryName(entry)}, ${joinQuantity(formatValue(entry.value))}`;
}

/** The line under "You" for a member who has opted in. */
export function describeStanding(
  { ownEntry, unit }: Leaderboard,
  formatValue: FormatValue,
): string {
  const { rank, value, nextValue } = ownEntry;
  if (value === 0) return unit === 'kJ' ? 'Finish this class to rank' : 'Train this week to rank';
  if (rank === null) return 'Your rank is on its way';
  if (nextValue === null) return 'Top of the board';
  return `${joinQuantity(formatValue(nextValue - value))} to move up`;
}

/** Times are local. A weekly board that has ended is a cached one. */
export function describePeriod({ endsAt }: Leaderboard, isSeason: boolean, nowMs: number): string {
  const endDate = formatShortDate(endsAt, nowMs);
  const endTime = formatTimeOfDay(endsAt);
  if (Date.parse(endsAt) <= nowMs) return `${isSeason ? 'Season' : 'Week'} ended ${endDate}`;
  return isSeason
    ? `Weekly bests added up · Ends ${endDate} at ${endTime}`
    : `This week · Resets ${formatWeekday(endsAt)} at ${endTime}`;
}

export function describeOfflineBoard(updatedAtMs: number, nowMs: number): string {
  const day = formatRelativeDay(updatedAtMs, nowMs);
  return `You’re offline. Last updated: ${day}, ${formatTimeOfDay(updatedAtMs)}.`;
}
