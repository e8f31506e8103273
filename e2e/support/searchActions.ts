import {expect, type Locator, type Page} from '@playwright/test';

import type {SearchCounts} from '@core/api/generated';

import type {UserClient} from './UserClient';

export function getSearchBox(page: Page): Locator {
  return page.getByRole('searchbox', {name: 'Search', exact: true});
}

/** Selects one of the app's tabs or a result tab, whose accessible name starts with `title`. */
export async function selectTab(page: Page, title: string): Promise<void> {
  await page
    .getByRole('tab', {name: new RegExp(`^${title}`)})
    .first()
    .click();
}

export async function searchText(page: Page, text: string): Promise<void> {
  await selectTab(page, 'Search');
  await getSearchBox(page).fill(text);
}

export function getResult(page: Page, text: string): Locator {
  return page.getByTestId('search-results').getByRole('button', {name: text});
}

/** A worker extracts a file's text after the upload. */
export async function waitForFileMatches(
  client: UserClient,
  text: string,
  fileCount = 1,
): Promise<void> {
  const path = `/search/counts?q=${encodeURIComponent(text)}`;
  await expect
    .poll(() => client.fetchJson<SearchCounts>('GET', path))
    .toMatchObject({files: fileCount});
}
