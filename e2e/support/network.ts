import type { Page, Route } from '@playwright/test';

import type { Schemas } from '../../dev/client/api.ts';
import { getStackAddress } from '../../dev/client/stackAddress.ts';

/** An exact API path such as `/listings`, or a pattern for one. The query string is ignored. */
type ApiPath = string | RegExp;

/** Ends an interception, so that the requests reach the server again. */
type Restore = () => Promise<void>;

async function interceptRequests(
  page: Page,
  apiPath: ApiPath,
  handleRoute: (route: Route) => Promise<void>,
): Promise<Restore> {
  function isMatch({ origin, pathname }: URL): boolean {
    const matchesPath = typeof apiPath === 'string' ? pathname === apiPath : apiPath.test(pathname);
    return matchesPath && origin === getStackAddress().apiUrl;
  }
  await page.route(isMatch, handleRoute);
  return () => page.unroute(isMatch, handleRoute);
}

/** Leaves requests unanswered, which holds the app in its loading state. */
export function stallRequests(page: Page, apiPath: ApiPath): Promise<Restore> {
  return interceptRequests(page, apiPath, async () => {});
}

const ERROR_STATUSES = { internal_error: 500, not_found: 404 };

/** Answers requests with an error, by default a server error. */
export function failRequests(
  page: Page,
  apiPath: ApiPath,
  code: keyof typeof ERROR_STATUSES = 'internal_error',
): Promise<Restore> {
  const json: Schemas['ApiError'] = { code, message: 'injected failure' };
  const status = ERROR_STATUSES[code];
  return interceptRequests(page, apiPath, (route) => route.fulfill({ status, json }));
}

/** Answers the list at `apiPath` with one page, such as to leave out the items of other tests. */
export function stubList(
  page: Page,
  apiPath: ApiPath,
  loadItems: () => Promise<unknown[]>,
): Promise<Restore> {
  return interceptRequests(page, apiPath, async (route) =>
    route.fulfill({ json: { items: await loadItems(), nextCursor: null } }),
  );
}

export async function setOffline(page: Page, isOffline = true): Promise<void> {
  await page.context().setOffline(isOffline);
}
