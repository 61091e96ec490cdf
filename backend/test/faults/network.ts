import {randomUUID} from 'node:crypto';
import {setTimeout} from 'node:timers/promises';
import type {Person} from '@kushalam/dev-server/actions/people';
import {
  createApiClient,
  readResponse,
  type RequestParts,
} from '@kushalam/dev-server/apiClient';
import type {ServerProcess} from '@kushalam/dev-server/cluster/serverProcess';
import type {Cluster} from '@kushalam/dev-server/cluster/startCluster';
import type {Route} from '@kushalam/domain/contract/route';

const MAX_ATTEMPT_COUNT = 200;
const RETRY_DELAY_MS = 300;
/** One idempotent request in this many is sent to both processes at once. */
const DUPLICATE_INTERVAL = 25;

export type Network = ReturnType<typeof createNetwork>;

/** Stands for the load balancer and the app: it spreads requests, and repeats one with its Idempotency-Key. */
export function createNetwork(cluster: Cluster) {
  const openRequests = new Set<{
    route: Route;
    id: unknown;
    target: ServerProcess;
  }>();
  const counts = {requests: 0, retries: 0, duplicates: 0};
  let attemptCount = 0;

  /** Returns undefined if the connection failed or the answer was a 503. */
  async function attemptRequest(
    person: Person,
    route: Route,
    parts: RequestParts,
  ) {
    const running = cluster.processes.filter(child => child.isRunning());
    const target = running[attemptCount++ % running.length];
    const request = {route, id: parts.params?.id, target};
    openRequests.add(request);
    try {
      const response = await createApiClient(target.url, person.getToken).send(
        route,
        parts,
      );
      const body = await response.arrayBuffer();
      return response.status === 503
        ? undefined
        : new Response(body.byteLength > 0 ? body : null, response);
    } catch {
      return undefined;
    } finally {
      openRequests.delete(request);
    }
  }

  async function retryRequest(
    person: Person,
    route: Route,
    parts: RequestParts,
  ) {
    for (let index = 0; index < MAX_ATTEMPT_COUNT; index++) {
      const response = await attemptRequest(person, route, parts);
      if (response) {
        return response;
      }
      counts.retries += 1;
      await setTimeout(RETRY_DELAY_MS);
    }
    throw new Error(
      `${route.method} ${route.path} failed ${MAX_ATTEMPT_COUNT} times`,
    );
  }

  function connectPerson<Connected extends Person>(
    person: Connected,
  ): Connected {
    async function send(route: Route, parts?: RequestParts) {
      const keyedParts = {...parts, headers: {'Idempotency-Key': randomUUID()}};
      const responses = [retryRequest(person, route, keyedParts)];
      counts.requests += 1;
      if (route.idempotent && counts.requests % DUPLICATE_INTERVAL === 0) {
        counts.duplicates += 1;
        responses.push(retryRequest(person, route, keyedParts));
      }
      return (await Promise.all(responses))[0];
    }
    return {
      ...person,
      send,
      call: async (route, input) =>
        readResponse(route, await send(route, input)),
    };
  }

  return {connectPerson, openRequests, counts};
}
