import { minutesInDay } from 'date-fns/constants';

/**
 * Returns the minutes by which the phone's time zone is ahead of UTC at `timeMs`.
 *
 * Hermes keeps the time zone of `Date` until the next launch, but a new `Intl` formatter uses the
 * current one. Building a formatter is slow, so do not call this for each row of a list.
 */
export function getUtcOffsetMin(timeMs: number): number {
  const parts = new Intl.DateTimeFormat('en-US', {
    day: 'numeric',
    hour: 'numeric',
    minute: 'numeric',
    hourCycle: 'h23',
  }).formatToParts(timeMs);

  function readPart(type: Intl.DateTimeFormatPartTypes): number {
    return Number(parts.find((part) => part.type === type)?.value);
  }

  const date = new Date(timeMs);
  const differenceMin =
    (readPart('hour') - date.getUTCHours()) * 60 + readPart('minute') - date.getUTCMinutes();
  if (readPart('day') === date.getUTCDate()) return differenceMin;
  return differenceMin < 0 ? differenceMin + minutesInDay : differenceMin - minutesInDay;
}
