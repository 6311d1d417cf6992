import { isAxiosError } from 'axios';

import type { ErrorCode, ErrorResponse } from './types';

/** `unreachable`: no connection. `server_error`: a timeout, or a response that is not the API's. */
export type ApiErrorCode = ErrorCode | 'unreachable' | 'server_error';

const RETRYABLE_CLIENT_STATUSES = [401, 408, 429];

export class ApiError extends Error {
  constructor(
    readonly code: ApiErrorCode,
    message: string,
    /** True when the API refused the request itself, so that repeating it cannot succeed. */
    readonly isPermanent = false,
    readonly retryAfterSec: number | null = null,
  ) {
    super(message);
    this.name = 'ApiError';
  }
}

export function hasErrorCode(error: unknown, code: ApiErrorCode): boolean {
  return error instanceof ApiError && error.code === code;
}

export function convertToApiError(error: unknown): ApiError {
  if (!isAxiosError<Partial<ErrorResponse> | null>(error)) {
    return new ApiError('server_error', String(error));
  }
  const { response } = error;
  if (!response?.data?.code) {
    return new ApiError(
      error.code === 'ERR_NETWORK' ? 'unreachable' : 'server_error',
      error.message,
    );
  }
  return new ApiError(
    response.data.code,
    response.data.message ?? error.message,
    response.status < 500 && !RETRYABLE_CLIENT_STATUSES.includes(response.status),
    Number(response.headers['retry-after']) || null,
  );
}
