import {useEffect} from 'react';
import {useDevice} from '../../device/DeviceContext';
import {useLanguage} from '../../hooks/useLanguage';
import {useNewNotice, useOpenNotice} from '../../hooks/useNotices';
import {
  isTargetShown,
  openNoticeTarget,
} from '../../navigation/openNoticeTarget';
import {hideSessionToast, showToast} from '../../utils/toast';

/** Shows each new notice as a toast, and opens the target of a tapped system notification. */
export default function NoticeListener(): null {
  const {notifications} = useDevice();
  const language = useLanguage();
  const openNotice = useOpenNotice();

  useNewNotice(notice => {
    showToast({
      title: notice.title[language],
      message: notice.body[language],
      onPress: () => openNotice(notice),
      isCritical: notice.target.type === 'critical_result',
      // The toast would cover what it announces.
      isRedundant: () => isTargetShown(notice.target),
    });
  });
  useEffect(
    () => notifications.subscribeToTaps(openNoticeTarget),
    [notifications],
  );
  // A notice must not stay on the screen after signing out.
  useEffect(() => hideSessionToast, []);
  return null;
}
