import type { Page, Route } from '@playwright/test';

import { API_URL } from '../../support/addresses';

type RouteHandler = (route: Route) => Promise<void>;

/**
 * Leaves unanswered the API requests whose path ends with `pathSuffix`.
 * Returns a function that passes them, and all later ones, to a handler.
 */
export async function holdRequests(page: Page, pathSuffix = '') {
  let releaseRequests!: (handler: RouteHandler) => void;
  const handlerPromise = new Promise<RouteHandler>((resolve) => (releaseRequests = resolve));
  await page.route(
    (url) => url.origin === API_URL && url.pathname.endsWith(pathSuffix) && !isFileUrl(url),
    (route) => void handlerPromise.then((handleRoute) => handleRoute(route)),
  );
  return releaseRequests;
}

/** A phone caches photos and map tiles; a routed page has no cache. */
function isFileUrl({ pathname }: URL): boolean {
  return /^\/(media|maps)\//.test(pathname);
}

export const abortRequest: RouteHandler = (route) => route.abort();

/** Responds with status 429, because the app treats a 5xx status as being offline. */
export const failRequest: RouteHandler = (route) =>
  route.fulfill({ status: 429, json: { code: 'rateLimited' } });

/** The app refetches its queries when it returns to the foreground. */
export async function triggerRefetch(page: Page): Promise<void> {
  await page.evaluate(() =>
    document.dispatchEvent(new Event('visibilitychange', { bubbles: true })),
  );
}
