import { chromium } from '@playwright/test';
import path from 'node:path';
import appIconSet from '../ios/Stayline/Images.xcassets/AppIcon.appiconset/Contents.json';
import playwrightConfig from '../playwright.config.mts';
import { brandColors } from '../src/theme/palettes';

interface Artwork {
  /** The side of the visible square, in the units of TILE_SIZE. */
  viewBoxSize: number;
  /** The corner radius of the green tile. Omit it to draw the mark alone. */
  tileRadius?: number;
  lineColor?: string;
}

type IconFile = [filePath: string, sizePixels: number, artwork: Artwork];

const ANDROID_RESOURCES = path.join(import.meta.dirname, '../android/app/src/main/res');
const IOS_ASSETS = path.join(import.meta.dirname, '../ios/Stayline/Images.xcassets');
const ANDROID_DENSITY_SCALES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };
const IOS_SCALES = [1, 2, 3];
const LAUNCH_MARK_SIZE = 96;

const TILE_SIZE = 36;

const SQUARE_TILE: Artwork = { viewBoxSize: TILE_SIZE, tileRadius: 0 };
const ROUNDED_TILE: Artwork = { viewBoxSize: TILE_SIZE, tileRadius: 10 };
const CIRCULAR_TILE: Artwork = { viewBoxSize: TILE_SIZE, tileRadius: TILE_SIZE / 2 };
// A launcher shows at most the middle two thirds of an adaptive icon.
const ADAPTIVE_FOREGROUND: Artwork = { viewBoxSize: 60 };
const NOTIFICATION_MARK: Artwork = { viewBoxSize: 24, lineColor: brandColors.white };

/** Draws the same geometry as src/components/Logo. */
function buildSvg({ viewBoxSize, tileRadius, lineColor = brandColors.amber }: Artwork): string {
  const origin = (TILE_SIZE - viewBoxSize) / 2;
  const tile = `<rect width="${TILE_SIZE}" height="${TILE_SIZE}" rx="${tileRadius}" />`;
  return `
    <svg viewBox="${origin} ${origin} ${viewBoxSize} ${viewBoxSize}" fill="${brandColors.green}"
      stroke-linecap="round" style="position: fixed; inset: 0">
      ${tileRadius === undefined ? '' : tile}
      <path d="M9 9.5h18" stroke="${lineColor}" stroke-width="2.2" />
      <path d="M11.5 26v-3M18 26v-7.5M24.5 26V15" stroke="${brandColors.white}" stroke-width="3.6" />
    </svg>`;
}

function listAndroidIcons(): IconFile[] {
  return Object.entries(ANDROID_DENSITY_SCALES).flatMap<IconFile>(([density, scale]) => {
    const mipmapDirectory = `${ANDROID_RESOURCES}/mipmap-${density}`;
    const drawableDirectory = `${ANDROID_RESOURCES}/drawable-${density}`;
    return [
      [`${mipmapDirectory}/ic_launcher.png`, 48 * scale, ROUNDED_TILE],
      [`${mipmapDirectory}/ic_launcher_round.png`, 48 * scale, CIRCULAR_TILE],
      [`${mipmapDirectory}/ic_launcher_foreground.png`, 108 * scale, ADAPTIVE_FOREGROUND],
      [`${drawableDirectory}/launch_mark.png`, LAUNCH_MARK_SIZE * scale, ROUNDED_TILE],
      [`${drawableDirectory}/ic_notification.png`, 24 * scale, NOTIFICATION_MARK],
    ];
  });
}

function listIosIcons(): IconFile[] {
  const appIcons = appIconSet.images.map<IconFile>(({ filename, size, scale }) => [
    `${IOS_ASSETS}/AppIcon.appiconset/${filename}`,
    parseFloat(size) * parseFloat(scale),
    SQUARE_TILE,
  ]);
  const launchMarks = IOS_SCALES.map<IconFile>(scale => [
    `${IOS_ASSETS}/LaunchMark.imageset/mark@${scale}x.png`,
    LAUNCH_MARK_SIZE * scale,
    ROUNDED_TILE,
  ]);
  return [...appIcons, ...launchMarks];
}

const browser = await chromium.launch(playwrightConfig.use?.launchOptions);
try {
  const page = await browser.newPage();
  for (const [filePath, sizePixels, artwork] of [...listAndroidIcons(), ...listIosIcons()]) {
    await page.setViewportSize({ width: sizePixels, height: sizePixels });
    await page.setContent(buildSvg(artwork));
    // App Store Connect rejects an app icon that has an alpha channel.
    await page.screenshot({ path: filePath, omitBackground: artwork !== SQUARE_TILE });
  }
} finally {
  await browser.close();
}
