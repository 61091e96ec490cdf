import {
  familyRoutes,
  hasConsent,
  type Member,
} from '@kushalam/domain/contract/family';
import {addMinutes, DAY_MINUTES} from '@kushalam/domain/time';
import type {Query, QueryClient} from '@tanstack/react-query';
import type {Device} from '../device/Device';
import {getProblem, hasErrorCode} from '../utils/apiError';
import {
  evictListItems,
  evictMemberQueries,
  evictQuery,
  getCachedData,
} from './cacheEviction';
import {removeStoredQueries, reportStorageError} from './queryPersistence';

const ACCESS_KEY = 'cache.access';
const OFFLINE_ACCESS_MINUTES = 7 * DAY_MINUTES;

/** Whose data the phone may hold, as the server last confirmed it. */
interface ConfirmedAccess {
  confirmedAt: string;
  memberIds: string[];
  /** The adults among `memberIds` other than the account holder. */
  expiringMemberIds: string[];
}

export interface CachePolicy {
  /** Drops other adults' data if their consent was last confirmed 7 days ago or more. */
  evictExpiredMembers: () => Promise<void>;
  /** Drops every query and file. */
  clearCache: () => Promise<void>;
}

/** True for an adult other than the account holder. */
export function hasExpiringCache({consent, relation}: Member): boolean {
  return consent === 'granted' && relation !== 'self';
}

/** Removes cached queries and files when the account loses access to them. */
export async function createCachePolicy(
  queryClient: QueryClient,
  {keyValueStore, files, clock}: Device,
): Promise<CachePolicy> {
  const storedAccess = await keyValueStore.getItem(ACCESS_KEY);
  let access = storedAccess
    ? (JSON.parse(storedAccess) as ConfirmedAccess)
    : null;

  async function evictMembers(memberIds: string[]): Promise<void> {
    if (memberIds.length === 0) {
      return;
    }
    // A response in flight may still hold these members' data.
    await queryClient.cancelQueries();
    for (const memberId of memberIds) {
      evictMemberQueries(queryClient, memberId);
    }
    await Promise.all(memberIds.map(memberId => files.removeFiles(memberId)));
    void queryClient.invalidateQueries();
  }

  /** Evicts before it saves, so that an interrupted eviction is repeated after a restart. */
  async function updateAccess(next: ConfirmedAccess): Promise<void> {
    const previousIds = access?.memberIds ?? [];
    access = next;
    await evictMembers(previousIds.filter(id => !next.memberIds.includes(id)));
    if (access === next) {
      await keyValueStore.setItem(ACCESS_KEY, JSON.stringify(next));
    }
  }

  function confirmAccess(members: Member[]): Promise<void> {
    return updateAccess({
      confirmedAt: clock.now().toISOString(),
      memberIds: members.filter(hasConsent).map(member => member.id),
      expiringMemberIds: members
        .filter(hasExpiringCache)
        .map(member => member.id),
    });
  }

  async function evictMissing(query: Query, error: Error): Promise<void> {
    const {id, memberId} = getCachedData(query) ?? {};
    evictQuery(query, error);
    if (id) {
      evictListItems(queryClient, item => item.id === id);
    }
    if (id && memberId) {
      await files.removeFiles(`${memberId}/${id}`);
    }
  }

  queryClient.getQueryCache().subscribe(event => {
    if (event.type !== 'updated') {
      return;
    }
    const query = event.query as Query;
    const {data, error} = query.state;
    if (
      event.action.type === 'success' &&
      query.queryKey[0] === familyRoutes.listMembers.path
    ) {
      confirmAccess((data as {items: Member[]}).items).catch(
        reportStorageError,
      );
    } else if (
      event.action.type === 'error' &&
      error &&
      (getProblem(error)?.status === 404 ||
        hasErrorCode(error, 'consent_required'))
    ) {
      evictMissing(query, error).catch(reportStorageError);
    }
  });

  return {
    async evictExpiredMembers() {
      if (
        access &&
        clock.now() >= addMinutes(access.confirmedAt, OFFLINE_ACCESS_MINUTES)
      ) {
        const {confirmedAt, memberIds, expiringMemberIds} = access;
        await updateAccess({
          confirmedAt,
          memberIds: memberIds.filter(id => !expiringMemberIds.includes(id)),
          expiringMemberIds: [],
        });
      }
    },
    async clearCache() {
      access = null;
      queryClient.clear();
      await Promise.all([
        removeStoredQueries(keyValueStore),
        keyValueStore.removeItem(ACCESS_KEY),
        files.removeFiles(''),
      ]);
    },
  };
}
