import {expect, type Locator, type Page} from '@playwright/test';

export async function openConversation(page: Page, title: string): Promise<void> {
  await page.getByRole('tab', {name: 'Conversations'}).click();
  await page.getByRole('button', {name: new RegExp(`^${title},`)}).click();
  await expect(page.getByRole('heading', {name: title, exact: true})).toBeVisible();
}

export function getComposer(page: Page): Locator {
  return page.getByRole('textbox', {name: 'Message', exact: true});
}

export async function sendText(page: Page, text: string): Promise<void> {
  await getComposer(page).fill(text);
  await page.getByRole('button', {name: 'Send', exact: true}).click();
}

/** Screens under the current one stay in the page, so hidden rows are excluded. */
export function getMessageRow(page: Page, text: string): Locator {
  return page.getByTestId('message-row').filter({hasText: text, visible: true});
}

export async function openMessageMenu(page: Page, text: string): Promise<void> {
  await getMessageRow(page, text).getByText(text).hover();
  await page.mouse.down();
  await expect(page.getByRole('button', {name: 'Copy'})).toBeVisible();
  await page.mouse.up();
}

export async function chooseMessageOption(page: Page, text: string, option: string): Promise<void> {
  await openMessageMenu(page, text);
  await page.getByRole('button', {name: option, exact: true}).click();
}
