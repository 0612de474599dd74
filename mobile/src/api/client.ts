import { onlineManager } from '@tanstack/react-query';
import createClient, { type Client } from 'openapi-fetch';

import { getSessionToken, useSessionStore } from '../stores/session';
import { ApiError, ConnectionError } from './errors';
import type { paths } from './schema.generated';
import type { Schema } from './types';

export const REQUEST_TIMEOUT_MS = 15_000;

let apiUrl = '';

export function setApiUrl(url: string): void {
  apiUrl = url;
}

export function buildApiUrl(path: string): string {
  return `${apiUrl}${path}`;
}

export function buildAuthorizationHeaders(token: string | undefined): Record<string, string> {
  return token ? { Authorization: `Bearer ${token}` } : {};
}

interface ApiResult<Data> {
  data?: Data;
  error?: Schema<'ApiError'> | string;
  response: { status: number };
}

interface RequestContext {
  headers: Record<string, string>;
  signal: AbortSignal;
  /** Gives a transfer that is making progress a new full timeout. */
  restartTimeout: () => void;
}

/** Sends a typed request and returns its data. Throws `ApiError` or `ConnectionError`. */
export function callApi<Data>(
  send: (client: Client<paths>) => Promise<ApiResult<Data>>,
): Promise<Data> {
  return runRequest(({ headers, signal }) =>
    send(createClient<paths>({ baseUrl: apiUrl, headers, signal })),
  );
}

/** Applies the rules of every request to `send`: connectivity, timeout, session and errors. */
export async function runRequest<Data>(
  send: (context: RequestContext) => Promise<ApiResult<Data>>,
): Promise<Data> {
  if (!onlineManager.isOnline()) {
    throw new ConnectionError('offline');
  }
  const token = getSessionToken();
  const { data, error, response } = await sendWithTimeout(send, token);
  // A late answer must not reach the stores of the account that signed in next.
  if (token !== getSessionToken()) {
    throw new ConnectionError('sessionEnded');
  }
  if (response.status === 401 && token) {
    useSessionStore.setState({ session: null, wasRevoked: true });
  }
  if (response.status >= 400) {
    throw new ApiError(response.status, error);
  }
  return data as Data;
}

async function sendWithTimeout<Result>(
  send: (context: RequestContext) => Promise<Result>,
  token: string | undefined,
): Promise<Result> {
  const controller = new AbortController();
  let timer: ReturnType<typeof setTimeout> | undefined;

  function restartTimeout(): void {
    clearTimeout(timer);
    timer = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
  }

  restartTimeout();
  try {
    const headers = buildAuthorizationHeaders(token);
    return await send({ headers, signal: controller.signal, restartTimeout });
  } catch (cause) {
    throw new ConnectionError(controller.signal.aborted ? 'timeout' : 'unreachable', cause);
  } finally {
    clearTimeout(timer);
  }
}
