import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import DiscardGuard from './DiscardGuard';
import Screen from './Screen';
import type {ScreenHeaderProps} from './ScreenHeader';
import SubmitButton, {type SubmittableForm} from './SubmitButton';

interface FormScreenProps extends ScreenHeaderProps {
  form: SubmittableForm & {hasUnsavedChanges: boolean};
  /** The default is "Save". */
  submitLabel?: string;
  children: ReactNode;
}

/** A screen that is one form. It asks before unsaved changes are discarded. */
export default function FormScreen({
  form,
  submitLabel,
  children,
  ...headerProps
}: FormScreenProps): ReactElement {
  const {t} = useTranslation();
  return (
    <Screen
      {...headerProps}
      footer={
        <SubmitButton form={form} label={submitLabel ?? t('common.save')} />
      }>
      {children}
      <DiscardGuard when={form.hasUnsavedChanges} />
    </Screen>
  );
}
