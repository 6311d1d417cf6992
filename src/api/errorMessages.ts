import { ApiError, type ApiErrorCode } from './ApiError';

const SERVER_TROUBLE = 'We can’t reach Homestretch right now. Try again in a moment.';
const UNEXPECTED = 'Something went wrong. Please try again.';

const MESSAGES: Partial<Record<ApiErrorCode, string>> = {
  unreachable: 'You’re offline. Check your connection and try again.',
  server_error: SERVER_TROUBLE,
  service_unavailable: SERVER_TROUBLE,
  unauthorized: 'Please sign in again.',
  invalid_request: 'Some of the details weren’t accepted.',
  not_found: 'We couldn’t find that. It may have been deleted.',
  payload_too_large: 'That’s too large to back up.',
  rate_limited: 'Too many tries. Wait a little, then try again.',
  invalid_code: 'That code isn’t right. Check the email and try again.',
  code_expired: 'That code has expired. Ask for a new one.',
  too_many_attempts: 'Too many wrong codes. Ask for a new one.',
  mail_unavailable: 'We can’t send email right now. Try again in a few minutes.',
  invalid_identity_token: 'We couldn’t confirm that account. Try again, or use your email.',
};

export function getErrorCodeMessage(code: ApiErrorCode): string {
  return MESSAGES[code] ?? UNEXPECTED;
}

/** Returns the text to show a member for any thrown value. */
export function getErrorMessage(error: unknown): string {
  return error instanceof ApiError ? getErrorCodeMessage(error.code) : UNEXPECTED;
}
