import FileText from 'lucide-react-native/icons/file-text';
import { type ReactElement, useEffect, useMemo, useState } from 'react';
import type { SharedFile } from '../../src/platform/services';
import { sizes } from '../../src/theme';
import { closeShareSheet } from '../standIns/files';
import { Dialog } from '../ui/Dialog';

const PREVIEW_CHARACTER_LIMIT = 10_000;

function createBlob({ content, encoding, mimeType }: SharedFile): Blob {
  const blobPart =
    encoding === 'base64'
      ? Uint8Array.from(atob(content), character => character.charCodeAt(0))
      : content;
  return new Blob([blobPart], { type: mimeType });
}

function useObjectUrl(blob: Blob): string | undefined {
  const [objectUrl, setObjectUrl] = useState<string>();
  useEffect(() => {
    const url = URL.createObjectURL(blob);
    setObjectUrl(url);
    return () => URL.revokeObjectURL(url);
  }, [blob]);
  return objectUrl;
}

export function ShareSheet({ file }: { file: SharedFile }): ReactElement {
  const blob = useMemo(() => createBlob(file), [file]);
  const fileUrl = useObjectUrl(blob);

  return (
    <Dialog
      label="Share sheet"
      title={file.fileName}
      caption={`${Math.ceil(blob.size / 1000)} KB`}
      onClose={closeShareSheet}>
      {file.encoding === 'utf8' ? (
        <pre className="file-preview caption">{file.content.slice(0, PREVIEW_CHARACTER_LIMIT)}</pre>
      ) : (
        fileUrl && (
          <object
            className="file-preview"
            aria-label="File preview"
            type={file.mimeType}
            data={`${fileUrl}#toolbar=0&view=FitH`}>
            <FileText size={sizes.iconLarge} />
          </object>
        )
      )}
      <a className="button primary" href={fileUrl} download={file.fileName}>
        Save
      </a>
    </Dialog>
  );
}
