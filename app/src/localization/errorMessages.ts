import { getErrorResponse, isConnectionError } from '@/api/errors';
import type { ErrorCode, ErrorResponse } from '@/api/types';

import { i18n } from './i18n';

export function translateErrorCode(code: ErrorCode, params?: ErrorResponse['params']): string {
  // A newer server may send a code that this build does not know.
  return i18n.t([`errors.${code}`, 'errors.internalError'], { replace: params ?? {} });
}

/** Returns the cause of `error` in the user's words. */
export function describeError(error: unknown): string {
  if (isConnectionError(error)) return i18n.t('errors.serviceUnavailable');
  const response = getErrorResponse(error);
  const [fieldCode] = Object.values(response?.fields ?? {});
  return translateErrorCode(fieldCode ?? response?.code ?? 'internalError', response?.params);
}
