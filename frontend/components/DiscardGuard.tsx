import {
  useNavigation,
  usePreventRemove,
  useRoute,
  type NavigationAction,
} from '@react-navigation/native';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {isScreenExit} from '../hooks/useScreenExit';
import ConfirmDialog from './ConfirmDialog';

/** Asks before the user leaves the screen while `when` is true. The screen can still close itself. */
export default function DiscardGuard({when}: {when: boolean}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const route = useRoute();
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();
  usePreventRemove(when, ({data: {action}}) => {
    if (isScreenExit(action, route.key)) {
      navigation.dispatch(action);
    } else {
      setBlockedAction(action);
    }
  });

  return (
    <ConfirmDialog
      isVisible={blockedAction !== undefined}
      title={t('common.discard.title')}
      message={t('common.discard.message')}
      confirmLabel={t('common.discard.confirm')}
      cancelLabel={t('common.discard.cancel')}
      isDestructive
      onConfirm={() => {
        setBlockedAction(undefined);
        if (blockedAction) {
          navigation.dispatch(blockedAction);
        }
      }}
      onCancel={() => setBlockedAction(undefined)}
    />
  );
}
