import type { Locator, Page } from '@playwright/test';
import { readFile } from 'node:fs/promises';

export function getShareSheet(page: Page) {
  return page.getByRole('dialog', { name: 'Share sheet' });
}

/** Waits for the share sheet, saves its file and closes it. `text` keeps a byte order mark. */
export async function saveSharedFile(page: Page) {
  const shareSheet = getShareSheet(page);
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    shareSheet.getByRole('link', { name: 'Save' }).click(),
  ]);
  const bytes = await readFile(await download.path());
  await shareSheet.getByRole('button', { name: 'Close' }).click();
  return { fileName: download.suggestedFilename(), bytes, text: bytes.toString('utf8') };
}

/** Presses `button`, and chooses a file with `content` in the picker that it opens. */
export async function pickFile(button: Locator, fileName: string, content: string | Buffer) {
  const [fileChooser] = await Promise.all([
    button.page().waitForEvent('filechooser'),
    button.click(),
  ]);
  await fileChooser.setFiles({
    name: fileName,
    mimeType: 'application/octet-stream',
    buffer: Buffer.from(content),
  });
}
