import RNFS from 'react-native-fs';
import Share from 'react-native-share';
import type { FileSharing } from '../../services';
import { createTemporaryPath, deleteTemporaryFiles } from './temporaryFiles';

export function createFileSharing(): FileSharing {
  return {
    // The file outlives the share sheet, because the receiving app may read it later.
    async shareFile({ fileName, mimeType, content, encoding }) {
      const path = await createTemporaryPath(fileName);
      await RNFS.writeFile(path, content, encoding);
      await Share.open({ url: `file://${path}`, type: mimeType, failOnCancel: false });
    },

    deleteSharedFiles: deleteTemporaryFiles,
  };
}
