import type { Schema } from '../../src/api/types';
import { stack } from './renderApp';

/** Answers the app's requests to `path` in place of the server, until the mocks are restored. */
function stubRoute(path: string, createResponse: () => Promise<Response>): void {
  const sendRequest = globalThis.fetch;
  jest
    .spyOn(globalThis, 'fetch')
    .mockImplementation((request, options) =>
      request instanceof Request && request.url.split('?')[0] === `${stack.apiUrl}${path}`
        ? createResponse()
        : sendRequest(request, options),
    );
}

/** Answers the list at `path` with one page, such as to leave out the items of other tests. */
export function stubList(path: string, loadItems: () => Promise<unknown[]>): void {
  stubRoute(path, async () => Response.json({ items: await loadItems(), nextCursor: null }));
}

/** Refuses the requests to `path` for two hours. */
export function stubRateLimit(path: string): void {
  const error: Schema<'ApiError'> = {
    code: 'rate_limited',
    message: 'rate limit exceeded',
    retryAfterSeconds: 7200,
  };
  stubRoute(path, async () => Response.json(error, { status: 429 }));
}
