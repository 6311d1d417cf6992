import { ApiError } from '@/api/ApiError';
import { getErrorMessage } from '@/api/errorMessages';
import type { ParseResult } from '@/units/parsing';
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

/** Returns the digits of typed or pasted text, at most `CODE_LENGTH` of them. */
export function extractCode(text: string): string {
  return text.normalize('NFKC').replace(/\D/g, '').slice(0, CODE_LENGTH);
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
