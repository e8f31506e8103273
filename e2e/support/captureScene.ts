import {mkdirSync, writeFileSync} from 'node:fs';
import {join} from 'node:path';

import AxeBuilder from '@axe-core/playwright';
import {expect, type Page, type ViewportSize} from '@playwright/test';
import sharp from 'sharp';

import {PROJECT_DIRECTORY} from '../../dev/runner/paths';

const OUTPUT_DIRECTORY = join(PROJECT_DIRECTORY, 'screenshots');
const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];
const MAX_SCREENSHOT_ATTEMPTS = 8;

export const SMALL_PHONE = {width: 320, height: 568};
const DEFAULT_PHONE = {width: 390, height: 844};
export const LARGE_PHONE = {width: 430, height: 932};

/** The last variant equals the initial one, so a scene continues as it started. */
function listVariants(otherViewport: ViewportSize) {
  return [
    {colorScheme: 'dark', viewport: DEFAULT_PHONE},
    {colorScheme: 'dark', viewport: otherViewport},
    {colorScheme: 'light', viewport: otherViewport},
    {colorScheme: 'light', viewport: DEFAULT_PHONE},
  ] as const;
}

/** Repeats until two screenshots are equal. The limit ends the wait for a looping animation. */
async function takeStableScreenshot(page: Page): Promise<Buffer> {
  let image = await page.screenshot();
  for (let attempt = 1; attempt < MAX_SCREENSHOT_ATTEMPTS; attempt++) {
    const previousImage = image;
    image = await page.screenshot();
    if (image.equals(previousImage)) {
      break;
    }
  }
  return image;
}

/** An open sheet repositions only when its own size changes, so the height is applied first. */
async function resizeViewport(page: Page, viewport: ViewportSize): Promise<void> {
  const previousViewport = page.viewportSize() ?? viewport;
  if (previousViewport.height !== viewport.height) {
    await page.setViewportSize({...previousViewport, height: viewport.height});
    await takeStableScreenshot(page);
  }
  await page.setViewportSize(viewport);
}

/** Lists every WCAG violation, and the serious and critical violations of best practices. */
async function listAccessibilityViolations(page: Page): Promise<string[]> {
  const {violations} = await new AxeBuilder({page})
    .options({resultTypes: ['violations']})
    .withTags([...WCAG_TAGS, 'best-practice'])
    .setLegacyMode()
    .analyze();
  return violations
    .filter(
      ({tags, impact}) =>
        !tags.includes('best-practice') || impact === 'serious' || impact === 'critical',
    )
    .flatMap(({id, nodes}) => nodes.map(node => `${id}: ${node.failureSummary}\n${node.html}`));
}

/**
 * Saves the page as screenshots/THEME-WIDTH/NAME.png for each variant, and all variants side by
 * side as screenshots/NAME.png. An axe violation fails the test without ending it.
 */
export async function captureScene(
  page: Page,
  name: string,
  otherViewport: ViewportSize = SMALL_PHONE,
): Promise<void> {
  const images = [];
  for (const {colorScheme, viewport} of listVariants(otherViewport)) {
    await page.emulateMedia({colorScheme});
    await resizeViewport(page, viewport);
    const image = await takeStableScreenshot(page);
    images.unshift(image);

    const variantName = `${colorScheme}-${viewport.width}`;
    mkdirSync(join(OUTPUT_DIRECTORY, variantName), {recursive: true});
    writeFileSync(join(OUTPUT_DIRECTORY, variantName, `${name}.png`), image);

    const violations = await listAccessibilityViolations(page);
    expect.soft(violations, `axe violations in ${name} (${variantName})`).toEqual([]);
  }
  await sharp(images, {
    join: {across: images.length, shim: 24, halign: 'center', background: 'gray'},
  }).toFile(join(OUTPUT_DIRECTORY, `${name}.png`));
}
