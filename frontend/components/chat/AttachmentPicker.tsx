import type {StoredFile} from '@kushalam/domain/contract/files';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useFileUpload} from '../../hooks/records/useFileUpload';
import IconButton from '../IconButton';
import FileField from '../records/FileField';
import Sheet from '../Sheet';

interface AttachmentPickerProps {
  disabled: boolean;
  onUpload: (file: StoredFile) => void;
}

export default function AttachmentPicker({
  disabled,
  onUpload,
}: AttachmentPickerProps): ReactElement {
  const {t} = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const fileUpload = useFileUpload(
    file => Promise.resolve(file),
    file => {
      setIsOpen(false);
      onUpload(file);
    },
  );

  return (
    <>
      <IconButton
        icon="attach-file"
        variant="mist"
        label={t('chat.attach')}
        disabled={disabled}
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        isVisible={isOpen}
        title={t('chat.attach')}
        onClose={() => {
          fileUpload.cancelUpload();
          setIsOpen(false);
        }}>
        <FileField fileUpload={fileUpload} />
      </Sheet>
    </>
  );
}
