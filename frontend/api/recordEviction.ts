import {fileRoutes} from '@kushalam/domain/contract/files';
import {
  MAX_VISIBILITY_BATCH_SIZE,
  recordRoutes,
} from '@kushalam/domain/contract/records';
import {resultRoutes} from '@kushalam/domain/contract/results';
import type {QueryClient} from '@tanstack/react-query';
import type {FileStore} from '../device/files';
import {ApiError} from '../utils/apiError';
import {getRecordIdFromFileKey} from '../utils/fileKeys';
import {evictQuery} from './cacheEviction';
import type {ApiClient} from './client';

/** The paths of the queries that hold a record's values. */
const CONTENT_QUERY_PATHS: unknown[] = [
  recordRoutes.getRecord.path,
  resultRoutes.listLatestResults.path,
  resultRoutes.getTrend.path,
];
const RECORD_QUERY_PATHS = [
  ...CONTENT_QUERY_PATHS,
  fileRoutes.downloadFile.path,
  recordRoutes.listRecords.path,
  recordRoutes.getNewestReport.path,
];

function isObject(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null;
}

/** Returns the id of the record that `value` is, or that it was taken from. */
function getRecordId(value: unknown): string | null {
  const id = isObject(value) && ('pinned' in value ? value.id : value.recordId);
  return typeof id === 'string' ? id : null;
}

/** Lists the records that `value` holds or quotes, at any depth. */
function listRecordCopies(
  value: unknown,
): {id: string; reportVersion: unknown}[] {
  if (!isObject(value)) {
    return [];
  }
  const id = getRecordId(value);
  const nestedCopies = Object.values(value).flatMap(listRecordCopies);
  return id
    ? [{id, reportVersion: value.reportVersion}, ...nestedCopies]
    : nestedCopies;
}

/** Drops array items, and sets fields to null, at any depth. */
function omitMatches(
  value: unknown,
  isOmitted: (value: unknown) => boolean,
): unknown {
  if (Array.isArray(value)) {
    return value
      .filter(item => !isOmitted(item))
      .map(item => omitMatches(item, isOmitted));
  }
  if (!isObject(value)) {
    return value;
  }
  return isOmitted(value)
    ? null
    : Object.fromEntries(
        Object.entries(value).map(([key, field]) => [
          key,
          omitMatches(field, isOmitted),
        ]),
      );
}

async function findObsoleteRecords(
  client: ApiClient,
  cachedIds: string[],
): Promise<{
  removedIds: Set<unknown>;
  correctionVersions: Record<string, number>;
}> {
  const removedIds = new Set(cachedIds);
  const correctionVersions: Record<string, number> = {};
  for (
    let start = 0;
    start < cachedIds.length;
    start += MAX_VISIBILITY_BATCH_SIZE
  ) {
    const response = await client.request(recordRoutes.listVisibleRecords, {
      body: {
        recordIds: cachedIds.slice(start, start + MAX_VISIBILITY_BATCH_SIZE),
      },
    });
    response.recordIds.forEach(id => removedIds.delete(id));
    Object.assign(correctionVersions, response.correctionVersions);
  }
  return {removedIds, correctionVersions};
}

/**
 * Removes every cached trace of withdrawn and deleted records, and the copies of reports that
 * were corrected after they were cached.
 */
export async function evictObsoleteRecords(
  client: ApiClient,
  queryClient: QueryClient,
  files: FileStore,
): Promise<void> {
  const queries = queryClient.getQueryCache().findAll({
    predicate: ({queryKey}) => RECORD_QUERY_PATHS.includes(queryKey[0]),
  });
  const fileKeys = await files.listKeys('');
  const {removedIds, correctionVersions} = await findObsoleteRecords(client, [
    ...new Set([
      ...queries
        .flatMap(query => listRecordCopies(query.state.data))
        .map(({id}) => id),
      ...fileKeys.flatMap(key => getRecordIdFromFileKey(key) ?? []),
    ]),
  ]);

  const evictedIds = new Set(removedIds);
  for (const query of queries) {
    const {data} = query.state;
    const copies = listRecordCopies(data);
    // An active query is refetched instead.
    const isOutdated =
      !query.isActive() &&
      CONTENT_QUERY_PATHS.includes(query.queryKey[0]) &&
      copies.some(
        ({id, reportVersion}) =>
          Number(reportVersion) < (correctionVersions[id] ?? 0),
      );
    if (removedIds.has(getRecordId(data))) {
      evictQuery(
        query,
        new ApiError({status: 404, code: 'not_found', title: ''}),
      );
    } else if (isOutdated) {
      evictedIds.add(getRecordId(data));
      query.setState({data: undefined, dataUpdatedAt: 0, status: 'pending'});
    } else if (copies.some(({id}) => removedIds.has(id))) {
      query.setState({
        data: omitMatches(data, value => removedIds.has(getRecordId(value))),
      });
    }
  }

  const obsoleteKeys = fileKeys.filter(key => {
    const id = getRecordIdFromFileKey(key);
    return id !== null && evictedIds.has(id);
  });
  await Promise.all(obsoleteKeys.map(key => files.removeFiles(key)));
}
