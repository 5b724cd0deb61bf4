import type { FilePicker, FileSharing, PickedFile } from '../../src/platform/services';
import { deviceStore } from '../deviceStore';

export function closeShareSheet(): void {
  deviceStore.setState({ sharedFile: null });
}

export const fileSharing: FileSharing = {
  shareFile(file) {
    deviceStore.setState({ sharedFile: file });
    return new Promise(resolve => {
      const unsubscribe = deviceStore.subscribe(({ sharedFile }) => {
        if (sharedFile !== file) {
          unsubscribe();
          resolve();
        }
      });
    });
  },
  deleteSharedFiles: async () => closeShareSheet(),
};

function buildPickedFile(file: File): PickedFile {
  return {
    fileName: file.name,
    sizeBytes: file.size,
    readText: async () =>
      new TextDecoder('utf-8', { fatal: true }).decode(await file.arrayBuffer()),
  };
}

export const filePicker: FilePicker = {
  async pickFile() {
    const input = Object.assign(document.createElement('input'), { type: 'file', hidden: true });
    // A detached input can be garbage-collected while its dialog is open.
    document.body.append(input);
    await new Promise(resolve => {
      input.addEventListener('change', resolve);
      input.addEventListener('cancel', resolve);
      input.click();
    });
    input.remove();
    const file = input.files?.[0];
    return file ? buildPickedFile(file) : null;
  },
};
