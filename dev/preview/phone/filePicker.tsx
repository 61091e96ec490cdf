import {
  DOCUMENT_MIME_TYPES,
  PHOTO_MIME_TYPES,
  type FilePicker,
  type PickResult,
} from '@kushalam/frontend/device/files';
import {values, type UseStore} from 'idb-keyval';
import {showSystemSheet} from './views/SystemSheet';

function chooseComputerFile(mimeTypes: string[]): Promise<File | null> {
  const input = document.createElement('input');
  input.type = 'file';
  input.accept = mimeTypes.join(',');
  input.hidden = true;
  document.body.append(input);
  return new Promise(resolve => {
    const handleClose = (): void => {
      resolve(input.files?.[0] ?? null);
      input.remove();
    };
    input.addEventListener('change', handleClose);
    input.addEventListener('cancel', handleClose);
    input.click();
  });
}

async function chooseDocument(downloads: UseStore): Promise<File | null> {
  const files = await values<File>(downloads);
  if (files.length === 0) {
    return chooseComputerFile(DOCUMENT_MIME_TYPES);
  }
  files.sort((first, second) => second.lastModified - first.lastModified);
  const choice = await showSystemSheet<File | 'computer'>(
    'Downloads',
    close => (
      <>
        {files.map(file => (
          <button key={file.name} className="file" onClick={() => close(file)}>
            {file.name}
          </button>
        ))}
        <button onClick={() => close('computer')}>Browse this computer</button>
      </>
    ),
  );
  return choice === 'computer'
    ? chooseComputerFile(DOCUMENT_MIME_TYPES)
    : choice;
}

function toPickResult(file: File | null): PickResult {
  if (!file) {
    return {status: 'cancelled'};
  }
  return {
    status: 'picked',
    file: {
      uri: URL.createObjectURL(file),
      name: file.name,
      mimeType: file.type,
      sizeBytes: file.size,
    },
  };
}

export function createFilePicker(downloads: UseStore): FilePicker {
  const pickPhoto = async (): Promise<PickResult> =>
    toPickResult(await chooseComputerFile(PHOTO_MIME_TYPES));
  return {
    pickDocument: async () => toPickResult(await chooseDocument(downloads)),
    pickPhoto,
    takePhoto: pickPhoto,
  };
}
