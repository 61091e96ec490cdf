import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import ConfirmDialog from '../ConfirmDialog';

interface LeaveCallGuardProps {
  hasDraft: boolean;
}

/** Asks before the end button, the back button or a swipe ends the call. */
export default function LeaveCallGuard({
  hasDraft,
}: LeaveCallGuardProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();
  usePreventRemove(true, ({data}) => setBlockedAction(data.action));

  return (
    <ConfirmDialog
      isDestructive
      isVisible={blockedAction !== undefined}
      title={t('calls.leave.title')}
      message={t(
        hasDraft ? 'calls.leave.unsentMessage' : 'calls.leave.message',
      )}
      confirmLabel={t('calls.leave.confirm')}
      cancelLabel={t('calls.leave.cancel')}
      onConfirm={() => blockedAction && navigation.dispatch(blockedAction)}
      onCancel={() => setBlockedAction(undefined)}
    />
  );
}
