import {
  errorCodes,
  isErrorWithCode,
  pick,
  types,
  type DocumentPickerResponse,
} from '@react-native-documents/picker';
import { nanoid } from 'nanoid';
import { Platform } from 'react-native';
import RNFS from 'react-native-fs';
import type { FilePicker } from '../../services';
import { createTemporaryPath } from './temporaryFiles';

// Android's document providers label a CSV file with any of these.
const ANDROID_MIME_TYPES = ['text/*', 'application/csv', 'application/vnd.ms-excel'];

async function pickDocument(): Promise<DocumentPickerResponse | null> {
  const type = Platform.OS === 'android' ? ANDROID_MIME_TYPES : [types.csv, types.plainText].flat();
  try {
    const [pickedDocument] = await pick({ mode: 'import', type });
    return pickedDocument;
  } catch (error) {
    if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
      return null;
    }
    throw error;
  }
}

/** The picker's keepLocalCopy writes to a random directory, which sign-out could not find. */
async function storeLocalCopy(uri: string): Promise<string> {
  const path = await createTemporaryPath(`import-${nanoid()}`);
  if (Platform.OS === 'android') {
    await RNFS.copyFile(uri, path);
  } else {
    // iOS has already copied the file, and `uri` is the copy's percent-encoded file URL.
    await RNFS.moveFile(decodeURIComponent(uri), path);
  }
  return path;
}

export function createFilePicker(): FilePicker {
  return {
    async pickFile() {
      const pickedDocument = await pickDocument();
      if (!pickedDocument) {
        return null;
      }
      const path = await storeLocalCopy(pickedDocument.uri);
      return {
        fileName: pickedDocument.name ?? 'Untitled',
        sizeBytes: (await RNFS.stat(path)).size,
        // The decoder of react-native-fs throws on an invalid byte sequence.
        readText: () => RNFS.readFile(path, 'utf8'),
      };
    },
  };
}
