import { normalizeLine } from '@/units/normalizeLine';

export const MAX_DEVICE_NAME_LENGTH = 60;
export const MAX_MODEL_LENGTH = 100;

/**
 * Returns `text` on one line, without control characters such as firmware's NUL padding, cut to
 * `maxLength` characters. Returns null when nothing remains.
 */
export function cleanDeviceText(text: string | null, maxLength: number): string | null {
  return [...normalizeLine(text ?? '')].slice(0, maxLength).join('').trim() || null;
}
