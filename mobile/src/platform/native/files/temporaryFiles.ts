import RNFS from 'react-native-fs';

const TEMPORARY_DIRECTORY = `${RNFS.CachesDirectoryPath}/shared-files`;
const MAX_FILE_NAME_LENGTH = 120;

/** Returns one path segment that needs no escaping in a `file://` URL. Keeps the extension. */
function sanitizeFileName(fileName: string): string {
  const unaccentedName = fileName.normalize('NFD').replace(/[\u0300-\u036f]/g, '');
  const safeName = unaccentedName.replace(/[^\w.-]+/g, '_').slice(-MAX_FILE_NAME_LENGTH);
  return safeName.replace(/^\.+/, '') || 'file';
}

/** Returns a path in the directory that `deleteTemporaryFiles` removes. */
export async function createTemporaryPath(fileName: string): Promise<string> {
  await RNFS.mkdir(TEMPORARY_DIRECTORY);
  return `${TEMPORARY_DIRECTORY}/${sanitizeFileName(fileName)}`;
}

export async function deleteTemporaryFiles(): Promise<void> {
  if (await RNFS.exists(TEMPORARY_DIRECTORY)) {
    await RNFS.unlink(TEMPORARY_DIRECTORY);
  }
}
