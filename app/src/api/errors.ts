import { isAxiosError, isCancel } from 'axios';

import type { ErrorCode, ErrorResponse } from './types';

/** Returns the API's error body; undefined when there was no response or a proxy wrote it. */
export function getErrorResponse(error: unknown): ErrorResponse | undefined {
  const body = isAxiosError<ErrorResponse | undefined>(error) ? error.response?.data : undefined;
  return body?.code ? body : undefined;
}

export function hasErrorCode(error: unknown, code: ErrorCode): boolean {
  return getErrorResponse(error)?.code === code;
}

export function isConnectionError(error: unknown): boolean {
  if (isCancel(error) || !isAxiosError(error) || hasErrorCode(error, 'mailUnavailable')) {
    return false;
  }
  return error.response === undefined || error.response.status >= 500;
}
