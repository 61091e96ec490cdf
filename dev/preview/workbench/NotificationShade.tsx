import type {WorkbenchNotification} from '@kushalam/dev-server/workbench/state';
import Icon from '@kushalam/frontend/components/Icon';
import {useEffect, useState, type ReactElement} from 'react';
import {sendNotificationTap} from '../shared/notificationTaps';
import AppIcon from './AppIcon';

const BANNER_DURATION_MS = 7000;

interface NotificationShadeProps {
  phoneId: string;
  /** The signed-in user's notifications, oldest first. */
  notifications: WorkbenchNotification[];
}

/** Raises each new notification as a banner, then keeps it behind the bell until it is tapped. */
export default function NotificationShade({
  phoneId,
  notifications,
}: NotificationShadeProps): ReactElement | null {
  const [dismissedIds, setDismissedIds] = useState(() =>
    notifications.map(({noticeId}) => noticeId),
  );
  const [expiredBannerId, setExpiredBannerId] = useState<string>();
  const [isOpen, setIsOpen] = useState(false);
  const newestId = notifications.at(-1)?.noticeId;

  useEffect(() => {
    const timer = setTimeout(
      () => setExpiredBannerId(newestId),
      BANNER_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [newestId]);

  const waiting = notifications
    .filter(({noticeId}) => !dismissedIds.includes(noticeId))
    .reverse();
  if (waiting.length === 0) {
    return null;
  }
  const visible = waiting.filter(
    ({noticeId}) =>
      isOpen || (noticeId === newestId && noticeId !== expiredBannerId),
  );

  function openNotification({noticeId, target}: WorkbenchNotification): void {
    sendNotificationTap(phoneId, target);
    setDismissedIds([...dismissedIds, noticeId]);
    setIsOpen(false);
  }

  return (
    <>
      <button
        aria-label={`Notifications: ${waiting.length}`}
        aria-expanded={isOpen}
        onClick={() => {
          setIsOpen(!isOpen);
          setExpiredBannerId(newestId);
        }}>
        <Icon name="notifications" size={16} color="sage" />
        {waiting.length}
      </button>
      <div
        className="notification-shade"
        role="log"
        aria-label="System notifications">
        {visible.map(notification => (
          <button
            key={notification.noticeId}
            onClick={() => openNotification(notification)}>
            <AppIcon size={36} />
            <span>
              <strong>{notification.title}</strong>
              {notification.body}
            </span>
          </button>
        ))}
      </div>
    </>
  );
}
