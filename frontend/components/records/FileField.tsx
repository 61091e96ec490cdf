import type {StoredFile} from '@kushalam/domain/contract/files';
import type {Reading} from '@kushalam/domain/results/reading';
import type {ReactElement} from 'react';
import type {FileUpload} from '../../hooks/records/useFileUpload';
import ChosenFile from './ChosenFile';
import FileSources from './FileSources';
import UploadProgress from './UploadProgress';

interface FileFieldProps {
  fileUpload: FileUpload;
  file?: StoredFile;
  reading?: Reading;
  /** Follows the limits on type and size. */
  hint?: string;
}

/** Chooses and uploads a file, then shows it. The chosen file stays until another has arrived. */
export default function FileField({
  fileUpload,
  file,
  reading,
  hint,
}: FileFieldProps): ReactElement {
  const {state, cancelUpload} = fileUpload;
  const chooser =
    'fraction' in state ? (
      <UploadProgress state={state} onCancel={cancelUpload} />
    ) : (
      <FileSources fileUpload={fileUpload} hint={hint} />
    );
  return file ? (
    <ChosenFile key={file.id} file={file} reading={reading}>
      {chooser}
    </ChosenFile>
  ) : (
    chooser
  );
}
