import {authRoutes} from '@kushalam/domain/contract/auth';
import {familyRoutes} from '@kushalam/domain/contract/family';
import {medicationRoutes} from '@kushalam/domain/contract/medications';
import {DAY_MINUTES} from '@kushalam/domain/time';
import {act, fireEvent, screen} from '@testing-library/react-native';
import {loadUnsentLogs} from '../../api/doseLogStorage';
import {METFORMIN} from '../support/medications';
import {ASHA, FATHER, SELF} from '../support/people';
import {flushUpdates, pressControl, renderApp} from '../support/renderApp';
import {createProblem} from '../support/testApi';
import {createTestPhone} from '../support/testPhone';

// The test clock starts at 10:00 India time.
const DOSE_TIME = '2027-01-08T04:00:00.000Z';

async function createPhone(fields = {}, user = ASHA) {
  const phone = await createTestPhone(user);
  phone.api.handleRoute(medicationRoutes.listMedications, () => ({
    items: [{...METFORMIN, ...fields}],
  }));
  acceptLogs(phone.api);
  return phone;
}

function acceptLogs(api) {
  api.handleRoute(medicationRoutes.logDose, request => ({
    ...JSON.parse(request.data),
    name: METFORMIN.name,
  }));
}

function listSentLogs(api) {
  return api
    .listRequests(medicationRoutes.logDose)
    .map(request => JSON.parse(request.data));
}

function listReminderTitles(device) {
  return [...device.reminders.scheduled.values()].map(({title}) => title);
}

describe('reminders', () => {
  test("a daughter's phone schedules a reminder that names her father", async () => {
    const {device} = await createPhone({memberId: FATHER.id});

    await renderApp(device);

    expect(listReminderTitles(device)).toEqual(['Medicine time for Ramarao']);
  });

  test("one that repeats daily names the course's last day", async () => {
    const {device} = await createPhone({endDate: '2027-04-08'});

    await renderApp(device);

    expect([...device.reminders.scheduled.values()]).toMatchObject([
      {body: expect.stringContaining('Last day of this course: 8 Apr 2027')},
    ]);
  });

  test('a phone with room for a 90-day course schedules each of its doses', async () => {
    const {device} = await createPhone({endDate: '2027-04-08'});
    device.reminders.limit = 400;

    await renderApp(device);

    expect(device.reminders.scheduled.size).toBe(90);
  });

  test('they are cancelled when the father revokes consent', async () => {
    const {device, api} = await createPhone({memberId: FATHER.id});
    await renderApp(device);

    api.handleRoute(familyRoutes.listMembers, () => ({
      items: [SELF, {...FATHER, consent: 'revoked'}],
    }));
    act(() => api.socket.sendEvent('member.changed'));
    await flushUpdates();

    expect(listReminderTitles(device)).toEqual([]);
  });

  test('one that has rung leaves the tray when the father revokes consent', async () => {
    const {device, api} = await createPhone({memberId: FATHER.id});
    await renderApp(device);
    const {scheduled, deliveredIds} = device.reminders;
    scheduled.forEach(({id}) => deliveredIds.add(id));
    expect(deliveredIds.size).toBe(1);

    api.handleRoute(familyRoutes.listMembers, () => ({
      items: [SELF, {...FATHER, consent: 'revoked'}],
    }));
    act(() => api.socket.sendEvent('member.changed'));
    await flushUpdates();

    expect(deliveredIds.size).toBe(0);
  });

  test('they are cancelled when the session ends', async () => {
    const {device, api} = await createPhone();
    await renderApp(device);

    api.handleRoute(familyRoutes.listMembers, () =>
      createProblem('unauthenticated'),
    );
    api.handleRoute(authRoutes.refreshSession, () =>
      createProblem('unauthenticated'),
    );
    act(() => api.socket.sendEvent('member.changed'));
    await flushUpdates();

    expect(listReminderTitles(device)).toEqual([]);
  });

  test('they stay scheduled when the app closes', async () => {
    const {device} = await createPhone();
    const app = await renderApp(device);

    app.unmount();
    await flushUpdates();

    expect(listReminderTitles(device)).toHaveLength(1);
  });

  test('they are restored by a launch without a network', async () => {
    const {device} = await createPhone();
    (await renderApp(device)).unmount();
    device.reminders.scheduled.clear();
    device.setOnline(false);

    await renderApp(device);

    expect(listReminderTitles(device)).toHaveLength(1);
  });

  test("a father's reminder outlasts a launch without a network after a month", async () => {
    const {device} = await createPhone({memberId: FATHER.id});
    (await renderApp(device)).unmount();
    device.advanceClock(30 * DAY_MINUTES);
    device.setOnline(false);

    await renderApp(device);

    expect(listReminderTitles(device)).toEqual(['Medicine time for Ramarao']);
  });

  test('a family without medications is not asked for the notification permission', async () => {
    const {device} = await createTestPhone();

    await renderApp(device);

    expect(device.reminders.requestPermission).not.toHaveBeenCalled();
  });

  test('with notifications denied, Medications links to the system settings', async () => {
    const {device} = await createPhone();
    device.reminders.hasPermission.mockResolvedValue(false);
    await renderApp(device);

    await pressControl('tab', /Medications/);
    await pressControl('button', 'Open settings');

    expect(screen.getByText("Reminders won't alert you")).toBeOnTheScreen();
    expect(device.launcher.openSettings).toHaveBeenCalled();
  });
});

describe('dose logs', () => {
  test('a log that the server fails to take is retried with the same idempotency key', async () => {
    const {device, api} = await createPhone();
    api.handleRoute(medicationRoutes.logDose, () =>
      createProblem('service_unavailable'),
    );
    await renderApp(device);
    await pressControl('button', 'Taken: Metformin');

    acceptLogs(api);
    await act(() => jest.advanceTimersByTimeAsync(40_000));

    const keys = api
      .listRequests(medicationRoutes.logDose)
      .map(({headers}) => headers['Idempotency-Key']);
    expect(keys).toEqual([expect.any(String), keys[0]]);
  });

  test.each([
    ['her own log is sent', ASHA.id, 1],
    ["another account's log is kept back", FATHER.id, 0],
  ])(
    'from storage in the version 1 format, %s',
    async (_name, userId, sentCount) => {
      const {device, api} = await createPhone();
      const log = {
        medicationId: METFORMIN.id,
        scheduledAt: DOSE_TIME,
        state: 'taken',
        loggedAt: DOSE_TIME,
      };
      await device.keyValueStore.setItem(
        'doseLog.v1.a',
        JSON.stringify({...log, id: 'a', userId, sequence: 1}),
      );

      await renderApp(device);

      expect(listSentLogs(api)).toEqual(Array(sentCount).fill(log));
      expect(device.keyValueStore.values.has('doseLog.v1.a')).toBe(
        sentCount === 0,
      );
    },
  );

  async function pressOnOfflineDose(device, buttonName) {
    act(() => {
      device.setOnline(false);
      device.reminders.tapReminder({memberId: SELF.id, time: '09:30'});
    });
    await pressControl('button', buttonName);
  }

  test('an offline log that is undone after a restart is sent only as an undo that names it', async () => {
    const {device, api} = await createPhone();
    const app = await renderApp(device);
    await pressOnOfflineDose(device, 'Skip: Metformin');
    const [{logId}] = await loadUnsentLogs(device.keyValueStore);
    app.unmount();
    await renderApp(device);
    await pressOnOfflineDose(device, 'Undo: Metformin');

    act(() => device.setOnline(true));
    await flushUpdates();

    expect(listSentLogs(api)).toMatchObject([{state: null, logId}]);
  });

  test('Home has no Taken button for a dose that is hours away', async () => {
    const {device} = await createPhone({times: ['20:00']});

    await renderApp(device);

    expect(screen.getByText('8:00 pm')).toBeOnTheScreen();
    expect(screen.queryByRole('button', {name: 'Taken: Metformin'})).toBeNull();
  });

  test('after Taken on Home, a second tap cannot reach the evening dose', async () => {
    const {device} = await createPhone({times: ['09:30', '20:00']});
    await renderApp(device);
    act(() => device.setOnline(false));

    await pressControl('button', 'Taken: Metformin');

    expect(screen.queryByRole('button', {name: 'Taken: Metformin'})).toBeNull();
  });
});

test('a medicine that is resumed at an edited dose restarts at that dose', async () => {
  const {device, api} = await createPhone({active: false});
  await renderApp(device);
  await pressControl('tab', /Medications/);
  await pressControl('button', /Metformin/);
  fireEvent.changeText(screen.getByDisplayValue('1 tablet'), 'Half a tablet');

  await pressControl('button', 'Resume this medication');
  await pressControl('button', 'Resume');

  const [request] = api.listRequests(medicationRoutes.updateMedication);
  expect(JSON.parse(request.data)).toEqual({
    dose: 'Half a tablet',
    active: true,
  });
});

describe('the easy Home', () => {
  test.each([
    ['is offered on the 60th birthday', '1967-01-08', 1],
    ['is not offered the day before', '1967-01-09', 0],
  ])('it %s', async (_name, dob, offerCount) => {
    const {device} = await createTestPhone({...ASHA, dob});

    await renderApp(device);

    expect(
      screen.queryAllByRole('button', {name: 'Yes, simpler'}),
    ).toHaveLength(offerCount);
  });

  test('it has no Taken button for a dose that is hours away', async () => {
    const {device} = await createPhone(
      {times: ['20:00']},
      {...ASHA, dob: '1950-01-01'},
    );
    await renderApp(device);

    await pressControl('button', 'Yes, simpler');

    expect(screen.getByText('Today, 8:00 pm')).toBeOnTheScreen();
    expect(screen.queryByRole('button', {name: 'Taken'})).toBeNull();
  });
});
