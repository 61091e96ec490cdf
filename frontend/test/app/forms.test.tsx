import {familyRoutes} from '@kushalam/domain/contract/family';
import {act, fireEvent, screen} from '@testing-library/react-native';
import {navigationRef} from '../../navigation/navigationRef';
import {FATHER} from '../support/people';
import {flushUpdates, pressControl, renderApp} from '../support/renderApp';
import {createProblem, failConnection} from '../support/testApi';
import {createTestPhone} from '../support/testPhone';

const {addMember} = familyRoutes;

async function fillAddMemberForm() {
  const {api, device} = await createTestPhone();
  api.handleRoute(addMember, () => FATHER);
  await renderApp(device);
  await pressControl('tab', 'Family');
  await pressControl('button', 'Add a family member');
  fireEvent.changeText(screen.getByLabelText('Full name'), 'Ramarao');
  await pressControl('button', /^Date of birth/);
  fireEvent.changeText(screen.getByTestId('date-time-picker'), FATHER.dob);
  await pressControl('radio', 'Father');

  const listIdempotencyKeys = () =>
    api.listRequests(addMember).map(({headers}) => headers['Idempotency-Key']);
  return {api, device, listIdempotencyKeys};
}

function submitForm() {
  return pressControl('button', 'Add to family');
}

test('a double tap sends a form once', async () => {
  const {api} = await fillAddMemberForm();
  const button = screen.getByRole('button', {name: 'Add to family'});
  fireEvent.press(button);
  fireEvent.press(button);
  await flushUpdates();
  expect(api.listRequests(addMember)).toHaveLength(1);
});

test('a retry after a lost reply carries the same idempotency key', async () => {
  const {api, listIdempotencyKeys} = await fillAddMemberForm();
  api.handleRoute(addMember, failConnection);
  await submitForm();
  await submitForm();
  const [firstKey, secondKey] = listIdempotencyKeys();
  expect(firstKey).toEqual(expect.any(String));
  expect(secondKey).toBe(firstKey);
});

test('an edited form carries a new idempotency key', async () => {
  const {api, listIdempotencyKeys} = await fillAddMemberForm();
  api.handleRoute(addMember, failConnection);
  await submitForm();
  fireEvent.changeText(screen.getByLabelText('Full name'), 'K. Ramarao');
  await submitForm();
  expect(new Set(listIdempotencyKeys()).size).toBe(2);
});

test('a form sent offline keeps its text and is not queued', async () => {
  const {api, device} = await fillAddMemberForm();
  act(() => device.setOnline(false));
  await submitForm();
  await screen.findByText(/Connect to the internet/);
  act(() => device.setOnline(true));
  await flushUpdates();
  expect(api.listRequests(addMember)).toHaveLength(0);
  expect(screen.getByLabelText('Full name')).toHaveDisplayValue('Ramarao');
});

test("the server's objection to a field is shown in place of a general error", async () => {
  const {api} = await fillAddMemberForm();
  api.handleRoute(addMember, () =>
    createProblem('invalid_input', {
      errors: [{field: 'dob', code: 'future_date', message: ''}],
    }),
  );
  await submitForm();
  expect(await screen.findByText('This date is in the future.')).toBeVisible();
  expect(screen.queryByText(/Some details are not right/)).toBeNull();
});

test('a user who goes back from a filled form is asked first', async () => {
  await fillAddMemberForm();
  await pressControl('button', 'Back');
  await pressControl('button', 'Keep editing');
  expect(screen.getByLabelText('Full name')).toHaveDisplayValue('Ramarao');
});

/** Submits the form, and returns the function that lets its response arrive. */
async function submitSlowForm() {
  const {api} = await fillAddMemberForm();
  let sendResponse;
  api.handleRoute(
    addMember,
    () => new Promise(resolve => (sendResponse = resolve)),
  );
  await submitForm();
  return async () => {
    sendResponse(FATHER);
    await flushUpdates();
  };
}

function listStackRoutes() {
  return navigationRef.getRootState().routes.map(({name}) => name);
}

test('a user who goes back during a save is asked first', async () => {
  await submitSlowForm();
  await pressControl('button', 'Back');
  expect(screen.getByText('Leave without saving?')).toBeOnTheScreen();
});

test('a saved form closes without a question', async () => {
  const finishRequest = await submitSlowForm();
  await finishRequest();
  expect(listStackRoutes()).toEqual(['Tabs']);
});

test('a late response closes its form and leaves the emergency screen open', async () => {
  const finishRequest = await submitSlowForm();
  act(() => navigationRef.navigate('Emergency'));
  await finishRequest();
  expect(listStackRoutes()).toEqual(['Tabs', 'Emergency']);
});
