import {
  criticalResultRoutes,
  type CriticalResult,
} from '@kushalam/domain/contract/criticalResults';
import {act, screen} from '@testing-library/react-native';
import {FATHER} from '../support/people';
import {renderApp} from '../support/renderApp';
import {createProblem} from '../support/testApi';
import {START_TIME} from '../support/testDevice';
import {createTestPhone} from '../support/testPhone';

const ACKNOWLEDGED_BY_FATHER: CriticalResult = {
  id: 'alert',
  bookingId: 'booking',
  memberId: FATHER.id,
  patientName: 'Ramarao',
  values: [],
  raisedAt: START_TIME,
  acknowledgedAt: START_TIME,
  acknowledgedByName: 'Ramarao',
  isAcknowledgedByUser: false,
  recordId: null,
  providerKind: 'lab',
  providerName: 'Godavari Labs',
  providerPhone: '+919000000001',
};

test('a daughter can acknowledge a result that her father has seen', async () => {
  const {device, api} = await createTestPhone();
  api.handleRoute(criticalResultRoutes.listCriticalResults, () => ({
    items: [ACKNOWLEDGED_BY_FATHER],
  }));

  await renderApp(device);

  expect(await screen.findByText(/Seen by Ramarao/)).toBeOnTheScreen();
  expect(
    screen.getByRole('button', {name: 'I have seen this'}),
  ).toBeOnTheScreen();
});

test('a critical result appears although its first request failed', async () => {
  const {device, api} = await createTestPhone();
  const {listCriticalResults} = criticalResultRoutes;
  api.handleRoute(listCriticalResults, () => createProblem('internal_error'));
  await renderApp(device);
  api.handleRoute(listCriticalResults, () => ({
    items: [ACKNOWLEDGED_BY_FATHER],
  }));

  await act(() => jest.advanceTimersByTimeAsync(5000));

  expect(await screen.findByText(/Seen by Ramarao/)).toBeOnTheScreen();
});
