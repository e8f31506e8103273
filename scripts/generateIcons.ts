/** Renders the app, launch screen and notification icons of both platforms from one SVG. */
import {mkdir} from 'node:fs/promises';
import {dirname} from 'node:path';

import sharp from 'sharp';

import {LIGHT_THEME} from '@shared/constants/theme';

const GLYPH_PATH = 'assets/glyph.svg';
const ANDROID_RESOURCES = 'android/app/src/main/res';
const IOS_ASSETS = 'ios/Outgate/Images.xcassets';
const ANDROID_SCALE_BY_DENSITY = {mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4};
const IOS_SCALES = [2, 3];

interface IconStyle {
  background: 'none' | 'square' | 'rounded';
  /** Glyph width as a fraction of the icon width. */
  glyphRatio: number;
}

const SQUARE: IconStyle = {background: 'square', glyphRatio: 0.62};
const ROUNDED: IconStyle = {background: 'rounded', glyphRatio: 0.62};
// Android masks an adaptive or splash icon to its central two thirds.
const MASKED: IconStyle = {background: 'none', glyphRatio: 0.42};
const STATUS_BAR: IconStyle = {background: 'none', glyphRatio: 1};

async function writeIcon(path: string, sizePx: number, style: IconStyle): Promise<void> {
  const fill = style.background === 'none' ? 'none' : LIGHT_THEME.colors.primary;
  const radius = style.background === 'rounded' ? '23%' : '0';
  const backgroundSvg = `<svg width="${sizePx}" height="${sizePx}">
    <rect width="100%" height="100%" rx="${radius}" fill="${fill}"/>
  </svg>`;
  const glyph = await sharp(GLYPH_PATH)
    .resize(Math.round(sizePx * style.glyphRatio))
    .toBuffer();
  const icon = sharp(Buffer.from(backgroundSvg)).composite([{input: glyph}]);
  if (style.background === 'square') {
    // The App Store rejects an icon that has an alpha channel.
    icon.removeAlpha();
  }
  await mkdir(dirname(path), {recursive: true});
  await icon.png({compressionLevel: 9}).toFile(path);
}

async function generateIcons(): Promise<void> {
  for (const [density, scale] of Object.entries(ANDROID_SCALE_BY_DENSITY)) {
    const mipmaps = `${ANDROID_RESOURCES}/mipmap-${density}`;
    const drawables = `${ANDROID_RESOURCES}/drawable-${density}`;
    await writeIcon(`${mipmaps}/ic_launcher.png`, 48 * scale, ROUNDED);
    await writeIcon(`${mipmaps}/ic_launcher_foreground.png`, 108 * scale, MASKED);
    await writeIcon(`${drawables}/ic_splash.png`, 240 * scale, MASKED);
    await writeIcon(`${drawables}/ic_notification.png`, 24 * scale, STATUS_BAR);
  }
  await writeIcon(`${IOS_ASSETS}/AppIcon.appiconset/AppIcon.png`, 1024, SQUARE);
  for (const scale of IOS_SCALES) {
    await writeIcon(
      `${IOS_ASSETS}/LaunchIcon.imageset/LaunchIcon@${scale}x.png`,
      96 * scale,
      ROUNDED,
    );
  }
}

generateIcons();
