import type {ReactElement} from 'react';
import {useArchiveDownload} from '../../hooks/account/useArchiveDownload';
import Button from '../Button';
import ErrorText from '../ErrorText';

interface ArchiveButtonProps {
  label: string;
  /** Omitted for the whole account. */
  memberId?: string;
}

export default function ArchiveButton({
  label,
  memberId,
}: ArchiveButtonProps): ReactElement {
  const download = useArchiveDownload(memberId);
  return (
    <>
      <Button
        variant="sage"
        icon="download"
        label={label}
        isLoading={download.isPending}
        onPress={() => download.mutate()}
      />
      <ErrorText error={download.error} />
    </>
  );
}
