import { ApiError } from '@/api/ApiError';
import { getErrorMessage } from '@/api/errorMessages';
import { normalizeDigits, type ParseResult } from '@/units/parsing';
import { formatCount, joinQuantity } from '@/units/quantities';

export const CODE_LENGTH = 6;
export const RESEND_INTERVAL_SEC = 30;

/** Catches typing mistakes only; the server decides whether an address is valid. */
export function parseEmail(text: string): ParseResult<string> {
  const email = text.trim().toLowerCase();
  if (email === '') return { error: 'Enter your email address.' };
  return /^[^\s@]+@[^\s@.]+(\.[^\s@.]+)+$/.test(email)
    ? { value: email }
    : { error: 'Enter an address like name@example.com.' };
}

/** Returns at most `CODE_LENGTH` digits. A whole code pasted after `previousCode` replaces it. */
export function extractCode(text: string, previousCode: string): string {
  const digits = normalizeDigits(text).replace(/\D/g, '');
  const isCodePasted =
    digits.startsWith(previousCode) && digits.length >= previousCode.length + CODE_LENGTH;
  return digits.slice(isCodePasted ? previousCode.length : 0).slice(0, CODE_LENGTH);
}

/** Returns the seconds that a rate limit still lasts, or null for any other error. */
export function getRetryAfterSec(error: unknown): number | null {
  return error instanceof ApiError && error.code === 'rate_limited' ? error.retryAfterSec : null;
}

export function getSignInErrorMessage(error: unknown): string {
  const retryAfterSec = getRetryAfterSec(error);
  if (retryAfterSec === null) return getErrorMessage(error);
  return `Too many tries. Try again in ${joinQuantity(formatCount(Math.ceil(retryAfterSec / 60), 'minute'))}.`;
}
