import type { Schema } from './types';

/** The server answered with an error. */
export class ApiError extends Error {
  readonly status: number;
  readonly code: Schema<'ErrorCode'>;
  readonly fields: Schema<'FieldErrors'>;
  readonly retryAfterSeconds: number | undefined;

  /** `body` is undefined or text when a proxy answered instead of the server. */
  constructor(status: number, body: Schema<'ApiError'> | string | undefined) {
    const details = typeof body === 'object' ? body : undefined;
    super(details?.message ?? `request failed with status ${status}`);
    this.status = status;
    this.code = details?.code ?? 'service_unavailable';
    this.fields = details?.fields ?? {};
    this.retryAfterSeconds = details?.retryAfterSeconds;
  }
}

/** The request got no usable answer. `sessionEnded` means that its account signed out meanwhile. */
export class ConnectionError extends Error {
  readonly reason: 'offline' | 'timeout' | 'unreachable' | 'sessionEnded';

  constructor(reason: ConnectionError['reason'], cause?: unknown) {
    super(`request failed: ${reason}`, { cause });
    this.reason = reason;
  }
}

export function hasErrorCode(error: unknown, code: Schema<'ErrorCode'>): boolean {
  return error instanceof ApiError && error.code === code;
}

export function hasConnectionReason(error: unknown, reason: ConnectionError['reason']): boolean {
  return error instanceof ConnectionError && error.reason === reason;
}

/** Whether sending the same request again may succeed. */
export function isRetryable(error: unknown): boolean {
  return error instanceof ApiError ? error.status >= 500 : error instanceof ConnectionError;
}
