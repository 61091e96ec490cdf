import {recordRoutes} from '@kushalam/domain/contract/records';
import {act, screen} from '@testing-library/react-native';
import {createRecord} from '../support/records';
import {flushUpdates, pressControl, renderApp} from '../support/renderApp';
import {createProblem} from '../support/testApi';
import {createTestPhone} from '../support/testPhone';

function createPage(titles: string[], nextCursor: string | null) {
  return {items: titles.map(createRecord), nextCursor};
}

function withholdResponse() {
  return new Promise(() => {});
}

async function openRecords() {
  const {device, api} = await createTestPhone();
  api.handleRoute(recordRoutes.listRecords, ({params}) =>
    params.cursor ? createPage(['ECG'], null) : createPage(['Scan'], 'next'),
  );
  await renderApp(device);
  await pressControl('tab', /Records/);
  return api;
}

test('a pin shows before the server answers', async () => {
  const api = await openRecords();
  api.handleRoute(recordRoutes.updateRecord, withholdResponse);

  await pressControl('button', /^Pin.*Scan/);

  expect(screen.getByRole('button', {name: /^Unpin.*Scan/})).toBeVisible();
});

test('a pin that the server fails to save is undone', async () => {
  const api = await openRecords();
  api.handleRoute(recordRoutes.updateRecord, () =>
    createProblem('service_unavailable'),
  );

  await pressControl('button', /^Pin.*Scan/);

  expect(api.listRequests(recordRoutes.updateRecord)).toHaveLength(1);
  expect(screen.getByRole('button', {name: /^Pin.*Scan/})).toBeVisible();
});

test('a new record shows before the later pages are refetched', async () => {
  const api = await openRecords();
  await pressControl('button', 'Show more');
  api.handleRoute(recordRoutes.listRecords, ({params}) =>
    params.cursor ? withholdResponse() : createPage(['X-ray'], 'next'),
  );

  act(() => api.socket.sendEvent('record.changed'));
  await flushUpdates();

  const titles = screen.getAllByText(/^(X-ray|Scan|ECG)$/);
  expect(titles.map(title => title.children.join(''))).toEqual([
    'X-ray',
    'Scan',
    'ECG',
  ]);
});
