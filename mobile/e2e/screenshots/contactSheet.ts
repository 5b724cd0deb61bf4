import type { BrowserContext } from '@playwright/test';

const GAP = 12;
const SHEET_HEIGHT = 892;

export interface Capture {
  label: string;
  width: number;
  image: Buffer;
}

function renderFigure({ label, width, image }: Capture) {
  return `<div>${label}<img width="${width}" src="data:image/png;base64,${image.toString('base64')}"></div>`;
}

export async function saveContactSheet(
  context: BrowserContext,
  captures: Capture[],
  filePath: string,
) {
  const sheetWidth = captures.reduce((total, { width }) => total + width + GAP, GAP);
  const page = await context.newPage();
  await page.setViewportSize({ width: sheetWidth, height: SHEET_HEIGHT });
  await page.setContent(`
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <style>
      body { display: flex; gap: ${GAP}px; margin: ${GAP}px; background: #b9c2bd; font: 14px/24px monospace; }
      img { display: block; }
    </style>
    ${captures.map(renderFigure).join('')}`);
  await page.screenshot({ path: filePath, scale: 'css' });
  await page.close();
}
