import {emergencyRoutes} from '@kushalam/domain/contract/emergency';
import {medicationRoutes} from '@kushalam/domain/contract/medications';
import {DAY_MINUTES} from '@kushalam/domain/time';
import {act, screen} from '@testing-library/react-native';
import {navigationRef} from '../../navigation/navigationRef';
import {EMPTY_CARD} from '../support/emergencyCards';
import {METFORMIN} from '../support/medications';
import {FATHER, SELF} from '../support/people';
import {flushUpdates, renderApp} from '../support/renderApp';
import {createTestPhone} from '../support/testPhone';

/** Opens a route offline, after the father's cached data has lapsed on his daughter's phone. */
async function openAfterLapse(route, params = {}) {
  const {device, api} = await createTestPhone();
  api.handleRoute(medicationRoutes.listMedications, () => ({
    items: [{...METFORMIN, memberId: FATHER.id}],
  }));
  api.handleRoute(emergencyRoutes.listEmergencyCards, () => ({
    items: [SELF, FATHER].map(member => ({
      ...EMPTY_CARD,
      ...member,
      memberId: member.id,
    })),
  }));
  (await renderApp(device)).unmount();
  device.advanceClock(8 * DAY_MINUTES);
  device.setOnline(false);
  await renderApp(device);
  act(() => navigationRef.navigate(route, {memberId: FATHER.id, ...params}));
  await flushUpdates();
}

test("a father's reminder asks for the internet, and does not say that he has nothing to take", async () => {
  await openAfterLapse('Dose', {scheduledAt: '2027-01-16T04:00:00.000Z'});
  expect(screen.getByText('This needs the internet')).toBeOnTheScreen();
});

test("a daughter's own emergency card is offered, not shown in place of her father's", async () => {
  await openAfterLapse('Emergency');
  expect(screen.getByRole('radio', {name: 'Me'})).not.toBeChecked();
  expect(screen.queryByTestId('emergency-card')).toBeNull();
});
