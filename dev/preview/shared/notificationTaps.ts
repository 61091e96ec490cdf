import type {NoticeTarget} from '@kushalam/domain/contract/notices';
import type {Notifications} from '@kushalam/frontend/device/Device';

function openChannel(phoneId: string): BroadcastChannel {
  return new BroadcastChannel(`${phoneId}/notificationTaps`);
}

export function sendNotificationTap(
  phoneId: string,
  target: NoticeTarget,
): void {
  const channel = openChannel(phoneId);
  channel.postMessage(target);
  channel.close();
}

export function createNotifications(phoneId: string): Notifications {
  return {
    subscribeToTaps: listener => {
      const channel = openChannel(phoneId);
      channel.onmessage = (event: MessageEvent<NoticeTarget>) =>
        listener(event.data);
      return () => channel.close();
    },
  };
}
