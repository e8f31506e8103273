import {randomBytes, randomUUID} from 'node:crypto';

import {expect, type FileChooser, type Locator, type Page} from '@playwright/test';
import {PDFDocument} from 'pdf-lib';
import sharp from 'sharp';

import type {Conversation, FileRecord} from '@core/api/generated';

import type {UserClient} from './UserClient';

export interface TestFile {
  name: string;
  mimeType: string;
  buffer: Buffer;
}

type FileSource = 'Take a photo' | 'Choose photos' | 'Choose a document';

/** Builds a PDF with one page for each text, enlarged by `paddingBytes` of random data. */
export async function buildPdf(
  name: string,
  pageTexts = [name],
  paddingBytes = 0,
): Promise<TestFile> {
  const document = await PDFDocument.create();
  pageTexts.forEach(text => document.addPage().drawText(text, {x: 50, y: 760, size: 16}));
  await document.attach(randomBytes(paddingBytes), 'padding');
  return {name, mimeType: 'application/pdf', buffer: Buffer.from(await document.save())};
}

/** Builds a 12-megapixel landscape JPEG whose EXIF orientation turns it into a portrait. */
export async function buildPortraitPhoto(name: string): Promise<TestFile> {
  const buffer = await sharp({create: {width: 4000, height: 3000, channels: 3, background: 'tan'}})
    .withMetadata({orientation: 6})
    .jpeg()
    .toBuffer();
  return {name, mimeType: 'image/jpeg', buffer};
}

/** Pass the record's id in the `fileIds` of `sendMessage`. */
export async function uploadFile(client: UserClient, file: TestFile): Promise<FileRecord> {
  const response = await client.http.post('/files', {
    multipart: {clientId: randomUUID(), file},
    failOnStatusCode: true,
  });
  return response.json();
}

export function createLoadChannel(client: UserClient, loadId: string): Promise<Conversation> {
  return client.fetchJson('POST', `/loads/${loadId}/channel`);
}

/** Picks `source` in the open attach menu and answers its file chooser. */
export async function chooseFiles(
  page: Page,
  source: FileSource,
  files: Parameters<FileChooser['setFiles']>[0],
): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', {name: source}).click();
  await (await fileChooser).setFiles(files);
}

/** Finds a load's card or a file's card or row, whose accessible name starts with `title`. */
export function getCard(page: Page, title: string): Locator {
  return page.getByRole('button', {name: new RegExp(`^${title}`)});
}

export async function openLoadsTab(page: Page, filterLabel: string): Promise<void> {
  await page.getByRole('tab', {name: 'Loads', exact: true}).click();
  await page.getByRole('radio', {name: new RegExp(`^${filterLabel} \\d`)}).click();
}

export async function openLoad(page: Page, reference: string): Promise<void> {
  await openLoadsTab(page, 'All');
  await getCard(page, reference).click();
  await expect(page.getByRole('heading', {name: reference})).toBeVisible();
}
