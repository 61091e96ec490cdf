import {resultRoutes} from '@kushalam/domain/contract/results';
import {createQueryClient} from '../../api/queries';
import {evictObsoleteRecords} from '../../api/recordEviction';

const TREND_KEY = [resultRoutes.getTrend.path];

async function getTrendAfterEviction(cachedVersion, correctionVersions) {
  const queryClient = createQueryClient();
  queryClient.setQueryData(TREND_KEY, {
    items: [{recordId: 'report', reportVersion: cachedVersion, value: '9.2'}],
  });
  const client = {
    request: async () => ({recordIds: ['report'], correctionVersions}),
  };
  await evictObsoleteRecords(client, queryClient, {listKeys: async () => []});
  return queryClient.getQueryData(TREND_KEY);
}

test('a phone drops a trend that it cached before a correction', async () => {
  expect(await getTrendAfterEviction(1, {report: 2})).toBeUndefined();
});

test('a phone keeps a trend that already has the correction', async () => {
  expect(await getTrendAfterEviction(2, {report: 2})).toBeDefined();
});
