import type {ReactElement} from 'react';
import MedicationSync from '../components/medications/MedicationSync';
import NoticeListener from '../components/notices/NoticeListener';
import {useEmergencyCards} from '../hooks/emergency/useEmergencyCards';
import {useRecordEviction} from '../hooks/records/useRecordEviction';
import {useHomePrefetch} from '../hooks/useHomePrefetch';
import {useServerSync} from '../hooks/useServerSync';
import {useUser} from '../hooks/useSession';
import type {Audience} from './routes';

function FamilyCacheSync(): null {
  useRecordEviction();
  // Keeps the cards on the phone, whichever Home is in use.
  useEmergencyCards();
  return null;
}

function HomePrefetch({memberId}: {memberId: string}): null {
  useHomePrefetch(memberId);
  return null;
}

/** The socket, notices, reminders and cache upkeep, none of which the first screen needs to be drawn. */
export default function BackgroundSync({
  audience,
}: {
  audience: Audience;
}): ReactElement {
  const isFamily = audience === 'family';
  const memberId = useUser()?.memberId;
  useServerSync();
  return (
    <>
      {(isFamily || audience === 'provider') && <NoticeListener />}
      {isFamily && <FamilyCacheSync />}
      {isFamily && memberId ? <HomePrefetch memberId={memberId} /> : null}
      <MedicationSync isFamily={isFamily} />
    </>
  );
}
