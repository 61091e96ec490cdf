import type {DevServer} from '@kushalam/dev-server/DevServer';
import type {ProviderRole} from '@kushalam/domain/roles';
import {defineCase, type Fixture, type RequestCase} from '../fixture';
import {getOperationName, listOperations, type Operation} from '../operations';
import {BOOKING_CASES} from './bookings';
import {CARE_CASES} from './care';
import {CONSULT_CASES} from './consults';
import {HEALTH_CASES} from './health';
import {PEOPLE_CASES} from './people';

const WRITTEN_CASES = [
  ...PEOPLE_CASES,
  ...HEALTH_CASES,
  ...BOOKING_CASES,
  ...CONSULT_CASES,
  ...CARE_CASES,
];

/** An operation without input needs no written case. Any other fails until it has one. */
function createDefaultCase(operation: Operation) {
  return defineCase(operation, () => {
    if (
      ['params', 'query', 'body', 'payload'].some(part => part in operation)
    ) {
      throw new Error(
        `${getOperationName(operation)} needs a case in backend/test/contract/cases/`,
      );
    }
    return {};
  });
}

/** Returns at least one named case for every mounted operation. */
export function listCases(server: DevServer): [string, RequestCase][] {
  return listOperations(server).flatMap(operation => {
    const written = WRITTEN_CASES.filter(
      entry => entry.operation === operation,
    );
    return (written.length > 0 ? written : [createDefaultCase(operation)]).map(
      (entry): [string, RequestCase] => [
        [getOperationName(operation), entry.variant].join(' ').trim(),
        entry,
      ],
    );
  });
}

function getDefaultActor({daughter, providers}: Fixture, {access}: Operation) {
  return typeof access === 'string' || access.includes('patient')
    ? daughter
    : providers[access.includes('lab') ? 'lab' : (access[0] as ProviderRole)];
}

export async function prepareCase(fixture: Fixture, requestCase: RequestCase) {
  const {actor = getDefaultActor(fixture, requestCase.operation), ...input} =
    await requestCase.prepareRequest(fixture);
  return {actor, input};
}
