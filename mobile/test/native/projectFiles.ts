import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { fonts } from '../../src/theme/tokens';

export const FONT_FILE_NAMES = Object.values(fonts).map(fontFamily => `${fontFamily}.ttf`);

export function getProjectPath(relativePath: string) {
  return path.join(__dirname, '../..', relativePath);
}

export function readProjectFile(relativePath: string) {
  return readFileSync(getProjectPath(relativePath), 'utf8');
}

export function listProjectDirectory(relativePath: string) {
  return readdirSync(getProjectPath(relativePath));
}

export function readPngHeader(relativePath: string) {
  const bytes = readFileSync(getProjectPath(relativePath));
  const colorTypeWithAlpha = 6;
  return { width: bytes.readUInt32BE(16), hasAlpha: bytes[25] === colorTypeWithAlpha };
}
