import type {Locator, Page} from '@playwright/test';

export async function openConversationsTab(page: Page): Promise<void> {
  await page.getByRole('tab', {name: /^Conversations/}).click();
}

/** A row's accessible name starts with the conversation's title. */
export function getConversationRow(page: Page, title: string): Locator {
  return page.getByRole('button', {name: new RegExp(`^${title}, `)});
}

export async function clickButton(page: Page, name: string): Promise<void> {
  await page.getByRole('button', {name, exact: true}).click();
}
