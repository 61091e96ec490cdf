import type {WorkbenchState} from '@kushalam/dev-server/workbench/state';
import {loadUser} from '@kushalam/frontend/api/session';
import {useQuery} from '@tanstack/react-query';
import {useEffect, useRef, useState, type ReactElement} from 'react';
import {FRESH_INSTALL, launchOptions} from '../shared/launchOptions';

import {POLL_INTERVAL_MS, useSetting} from './hooks';
import NotificationShade from './NotificationShade';
import type {WorkbenchPhone} from './phones';
import StatusBar from './StatusBar';

/** Starts the app in `frame`. With `signInAs`, the phone is erased first. */
function launchApp(
  frame: HTMLIFrameElement | null,
  phoneId: string,
  signInAs?: string,
): void {
  const query = new URLSearchParams({api: launchOptions.api, phone: phoneId});
  if (signInAs) {
    query.set('as', signInAs);
  }
  // Unlike setting `src`, this adds no entry to the browser's history.
  frame?.contentWindow?.location.replace(`${window.location.origin}/?${query}`);
}

interface PhoneFrameProps extends Pick<
  WorkbenchState,
  'people' | 'notifications'
> {
  phone: WorkbenchPhone;
}

export default function PhoneFrame({
  phone,
  people,
  notifications,
}: PhoneFrameProps): ReactElement {
  const frameRef = useRef<HTMLIFrameElement>(null);
  const {data: userId} = useQuery({
    queryKey: ['signedInUser', phone.id],
    queryFn: () => loadUser(phone.storage),
    select: user => user?.id,
    refetchInterval: POLL_INTERVAL_MS / 4,
  });

  const {userId: defaultUserId, phone: defaultPhoneNumber} =
    people.find(({role}) => role === phone.defaultRole) ?? {};
  useEffect(() => {
    const isNewDemo = defaultUserId !== phone.defaultUserId.get();
    phone.defaultUserId.set(defaultUserId ?? null);
    launchApp(
      frameRef.current,
      phone.id,
      isNewDemo ? defaultPhoneNumber : undefined,
    );
  }, [phone, defaultUserId, defaultPhoneNumber]);

  const isAirplaneMode = useSetting(phone.settings.isAirplaneMode);
  const [delivered, setDelivered] = useState(notifications);
  if (!isAirplaneMode && delivered !== notifications) {
    setDelivered(notifications);
  }

  return (
    <section className="phone" aria-label={phone.label}>
      <div className="people">
        {people.map(person => (
          <button
            key={person.userId}
            title={`${person.name}: ${person.description}`}
            aria-label={`${person.label}: ${person.name}`}
            aria-pressed={person.userId === userId}
            onClick={() => launchApp(frameRef.current, phone.id, person.phone)}>
            {person.label}
          </button>
        ))}
        <button
          className="fresh-install"
          onClick={() => launchApp(frameRef.current, phone.id, FRESH_INSTALL)}>
          Fresh install
        </button>
      </div>
      <div className="bezel">
        <StatusBar settings={phone.settings}>
          <NotificationShade
            key={userId}
            phoneId={phone.id}
            notifications={delivered.filter(
              notification => notification.userId === userId,
            )}
          />
        </StatusBar>
        <iframe ref={frameRef} title={phone.label} />
      </div>
    </section>
  );
}
