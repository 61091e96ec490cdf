import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useDevice} from '../../device/DeviceContext';
import {useReminderPermission} from '../../hooks/medications/useReminderPermission';
import Button from '../Button';
import Callout from '../Callout';

export default function ReminderPermissionBanner(): ReactElement | null {
  const {t} = useTranslation();
  const {launcher} = useDevice();
  if (useReminderPermission().isGranted !== false) {
    return null;
  }
  return (
    <Callout
      icon="notifications-off"
      title={t('medications.permission.title')}
      message={t('medications.permission.message')}>
      <Button
        label={t('medications.permission.openSettings')}
        onPress={() => void launcher.openSettings()}
      />
    </Callout>
  );
}
