import { readFileSync } from 'node:fs';
import path from 'node:path';

/** Reads a fixture that the server's tests also run. */
export function readContractFile(fileName: string) {
  return readFileSync(path.join(__dirname, '../../contract', fileName), 'utf8');
}
