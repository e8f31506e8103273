import type {Page} from '@playwright/test';

import {REQUEST_TIMEOUT_MS} from '@core/api/createHttpClient';

import {readStackUrls} from './stackUrls';

function matchApiPath(pathSuffix: string): (url: URL) => boolean {
  return url => url.origin === readStackUrls().api && url.pathname.endsWith(pathSuffix);
}

/** Keeps a loading state on screen for as long as its capture takes. */
export async function disableRequestTimeout(page: Page): Promise<void> {
  await page.evaluate(timeoutMs => {
    const startTimer = window.setTimeout;
    Object.assign(window, {
      setTimeout: (handler: TimerHandler, delayMs?: number, ...args: unknown[]) =>
        delayMs === timeoutMs ? 0 : startTimer(handler, delayMs, ...args),
    });
  }, REQUEST_TIMEOUT_MS);
}

/** Leaves matching requests unanswered. The returned function fails them and all later ones. */
export async function holdRequests(page: Page, pathSuffix: string): Promise<() => void> {
  let failRequests = () => {};
  const failure = new Promise<void>(resolve => {
    failRequests = resolve;
  });
  await page.route(matchApiPath(pathSuffix), async route => {
    await failure;
    await route.fulfill({status: 500, json: {error: {code: 'internal_error', message: ''}}});
  });
  return failRequests;
}

/** Changes each item of a list response, to show a state that is brief or needs a failure. */
export async function rewriteListItems<Item>(
  page: Page,
  pathSuffix: string,
  getChanges: (item: Item, index: number) => Partial<Item>,
): Promise<void> {
  await page.route(matchApiPath(pathSuffix), async route => {
    const response = await route.fetch();
    const body: {items: Item[]} = await response.json();
    const items = body.items.map((item, index) => ({...item, ...getChanges(item, index)}));
    await route.fulfill({response, json: {...body, items}});
  });
}
