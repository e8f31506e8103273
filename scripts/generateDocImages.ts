/** Composes the pictures in docs/images from the output of `npm run screenshots`. */
import sharp from 'sharp';

const SCREEN_WIDTH = 520;
const SCREEN_HEIGHT = 1125;
const CORNER_RADIUS = 44;
/** Extends the header upward, so that the corners cut off none of it. */
const TOP_INSET = 20;
const PHONE_HEIGHT = SCREEN_HEIGHT + TOP_INSET;
const GAP = 32;
const BACKGROUND_COLOR = '#DCE1EA';

const SCENES_BY_IMAGE = {
  overview: [
    'light-390/home',
    'light-390/load-channel',
    'light-390/operator-approval',
    'light-390/search-files',
    'dark-390/voice-live',
  ],
  search: [
    'light-390/search-loads',
    'light-390/search-files',
    'light-390/search-typo',
    'dark-390/search-filters',
  ],
};

function renderPhone(scene: string): Promise<Buffer> {
  const maskSvg = `<svg width="${SCREEN_WIDTH}" height="${PHONE_HEIGHT}">
    <rect width="100%" height="100%" rx="${CORNER_RADIUS}"/>
  </svg>`;
  return sharp(`screenshots/${scene}.png`)
    .resize(SCREEN_WIDTH, SCREEN_HEIGHT)
    .extend({top: TOP_INSET, extendWith: 'copy'})
    .composite([{input: Buffer.from(maskSvg), blend: 'dest-in'}])
    .toBuffer();
}

async function writeImage(name: string, scenes: string[]): Promise<void> {
  const phones = await Promise.all(scenes.map(renderPhone));
  const width = phones.length * (SCREEN_WIDTH + GAP) + GAP;
  const height = PHONE_HEIGHT + 2 * GAP;
  await sharp({create: {width, height, channels: 3, background: BACKGROUND_COLOR}})
    .composite(
      phones.map((input, index) => ({input, top: GAP, left: GAP + index * (SCREEN_WIDTH + GAP)})),
    )
    .png({palette: true, dither: 0, compressionLevel: 9})
    .toFile(`docs/images/${name}.png`);
}

for (const [name, scenes] of Object.entries(SCENES_BY_IMAGE)) {
  writeImage(name, scenes);
}
