import type {ReactElement} from 'react';
import {useIsFirstFrame} from '../../hooks/useIsFirstFrame';
import {useMembers, useSelectedMember} from '../../hooks/useMembers';
import ActiveBookingCards from '../bookings/ActiveBookingCards';
import TodayDosesCard from '../medications/TodayDosesCard';
import QueryView from '../QueryView';
import ConsentRequests from './ConsentRequests';
import EasyHomeOffer from './EasyHomeOffer';
import LowerSections from './LowerSections';
import ServiceTiles from './ServiceTiles';

/** The full Home's body, for the family and the selected member. */
export default function FamilySections(): ReactElement {
  const members = useMembers();
  const member = useSelectedMember();
  const isFirstFrame = useIsFirstFrame();
  return (
    <QueryView query={members}>
      {({items}) => (
        <>
          <ConsentRequests />
          <EasyHomeOffer />
          <ActiveBookingCards />
          {member && (
            <>
              <TodayDosesCard member={member} />
              <ServiceTiles member={member} />
            </>
          )}
          {!isFirstFrame && <LowerSections members={items} />}
        </>
      )}
    </QueryView>
  );
}
