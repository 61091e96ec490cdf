import type {PropsWithChildren, ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import Button from './Button';
import ButtonRow from './ButtonRow';
import ErrorText from './ErrorText';
import Sheet from './Sheet';
import Text from './Text';

interface ConfirmDialogProps extends PropsWithChildren {
  isVisible: boolean;
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isLoading?: boolean;
  error?: unknown;
  onConfirm: () => void;
  onCancel: () => void;
}

export default function ConfirmDialog({
  isVisible,
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  isLoading = false,
  error,
  onConfirm,
  onCancel,
  children,
}: ConfirmDialogProps): ReactElement {
  const {t} = useTranslation();
  return (
    <Sheet
      isVisible={isVisible}
      title={title}
      onClose={onCancel}
      footer={
        <ButtonRow>
          <Button
            variant="secondary"
            label={cancelLabel ?? t('common.cancel')}
            disabled={isLoading}
            onPress={onCancel}
          />
          <Button
            variant={isDestructive ? 'danger' : 'primary'}
            label={confirmLabel}
            isLoading={isLoading}
            onPress={onConfirm}
          />
        </ButtonRow>
      }>
      {message ? <Text>{message}</Text> : null}
      {children}
      <ErrorText error={error} />
    </Sheet>
  );
}
