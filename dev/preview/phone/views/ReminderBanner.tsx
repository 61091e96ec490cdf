import type {Reminder} from '@kushalam/frontend/device/reminders';
import {createRoot} from 'react-dom/client';
import './reminderBanner.css';

const BANNER_DURATION_MS = 15_000;

const bannerList = document.createElement('aside');
bannerList.className = 'reminder-banners';
bannerList.ariaLabel = 'Reminders';

/** By member and time. */
const dismissCallbacks = new Map<string, () => void>();

/** Stands in for the system's banner. It replaces an earlier day's banner for the same dose. */
export function showReminderBanner(
  {title, body, target}: Reminder,
  onTap: () => void,
): void {
  const key = `${target.memberId}/${target.time}`;
  dismissCallbacks.get(key)?.();
  document.body.append(bannerList);
  const container = bannerList.appendChild(document.createElement('div'));
  const root = createRoot(container);
  const timer = setTimeout(dismissBanner, BANNER_DURATION_MS);

  function dismissBanner(): void {
    clearTimeout(timer);
    dismissCallbacks.delete(key);
    root.unmount();
    container.remove();
  }

  dismissCallbacks.set(key, dismissBanner);
  root.render(
    <>
      <button
        onClick={() => {
          dismissBanner();
          onTap();
        }}>
        <strong>{title}</strong> {body}
      </button>
      <button aria-label="Dismiss" onClick={dismissBanner}>
        ×
      </button>
    </>,
  );
}
