import {buildPath, type Route} from '@kushalam/domain/contract/route';
import {expect, test} from 'vitest';
import {setUpServer} from '../support/setUpServer';
import {listCases, prepareCase} from './cases';
import {createFixture, createProviders} from './fixture';
import {listMalformedValues} from './malformedValues';
import {sendAs, type Input, type Operation} from './operations';
import {seedHistory} from './seedHistory';

const RAW_REQUESTS = [
  {body: '{"a":'},
  {body: '['.repeat(50_000) + ']'.repeat(50_000)},
  {body: '{"__proto__":{"a":1},"constructor":1e999}'},
  {body: Buffer.from([0xff, 0xfe, 0x00])},
  {body: '{}', headers: {'Content-Encoding': 'gzip'}},
  {body: '{}', headers: {'Content-Type': 'application/json; charset=unknown'}},
  {
    body: '--x\r\n',
    headers: {'Content-Type': 'multipart/form-data; boundary=x'},
  },
  {
    body: '{}',
    headers: {
      'Content-Type': 'multipart/form-data',
      'Accept-Language': ';q=,*',
    },
  },
];

const server = await setUpServer();
const providers = await createProviders(server);
const cases = listCases(server);
const fixtureWithHistory = await createFixture(server, providers);
await seedHistory(fixtureWithHistory);

/** Returns the path and value of every nested field. */
function listFields(
  value: unknown,
  path: string[] = [],
): [string[], unknown][] {
  return Object.entries(
    typeof value === 'object' && value ? value : {},
  ).flatMap(([key, child]) => [
    [[...path, key], child] as [string[], unknown],
    ...listFields(child, [...path, key]),
  ]);
}

function replaceField(target, [key, ...path]: string[], value: unknown) {
  const copy = Array.isArray(target) ? [...target] : {...target};
  copy[key] = path.length > 0 ? replaceField(copy[key], path, value) : value;
  return copy;
}

/** Adds, as undefined, the optional fields that the contract has and the case omits. */
function addOptionalFields(operation: Operation, input: Input) {
  const parts = Object.entries(input).map(([part, fields]) => {
    const schema = operation[part] ?? operation['payload'];
    const names = Object.keys(schema?.shape ?? {});
    return [
      part,
      {...Object.fromEntries(names.map(name => [name, undefined])), ...fields},
    ];
  });
  return Object.fromEntries(parts);
}

function toUrlText(value: unknown) {
  return typeof value === 'string'
    ? value.toWellFormed()
    : JSON.stringify(value);
}

function listMutations(operation: Operation, input: Input) {
  return listFields(addOptionalFields(operation, input))
    .filter(([path]) => path.length > 1 || (path[0] === 'body' && input.body))
    .flatMap(([path, validValue]) =>
      listMalformedValues(validValue, path.at(-1)!).map(value => ({
        path,
        value: path[0] === 'body' ? value : toUrlText(value),
      })),
    );
}

function filterCases(
  isIncluded: (operation: Partial<Route> & {payload?: unknown}) => unknown,
) {
  return cases.filter(([, {operation}]) => isIncluded(operation));
}

test.each(
  filterCases(
    ({params, query, body, payload}) => params ?? query ?? body ?? payload,
  ),
)(
  'no malformed field gives a server error in %s',
  async (_name, requestCase) => {
    const {operation} = requestCase;
    const fixture = await createFixture(server, providers);
    let request = await prepareCase(fixture, requestCase);
    let hasSucceeded = false;

    for (const {path, value} of listMutations(operation, request.input)) {
      const sendMutation = () =>
        sendAs(
          server,
          request.actor,
          operation,
          replaceField(request.input, path, value),
        );
      let {status} = await sendMutation();
      // An accepted value may have used up the state that the request needs.
      if (status === 429 || (hasSucceeded && status > 400 && status < 500)) {
        await server.database.query('DELETE FROM rate_limits');
        request = await prepareCase(fixture, requestCase);
        hasSucceeded = false;
        ({status} = await sendMutation());
      }
      hasSucceeded ||= status < 300;
      expect
        .soft(
          status,
          `${path.join('.')} = ${JSON.stringify(value)?.slice(0, 80)}`,
        )
        .toBeLessThan(500);
    }
  },
);

test.each(filterCases(({query}) => query?.shape.cursor))(
  'no edited cursor gives a server error in %s',
  async (_name, requestCase) => {
    const {actor, input} = await prepareCase(fixtureWithHistory, requestCase);
    const sendQuery = query =>
      sendAs(server, actor, requestCase.operation, {
        ...input,
        query: {...input.query, ...query},
      });
    const {nextCursor} = JSON.parse((await sendQuery({limit: 1})).text);
    const decoded = {
      key: JSON.parse(Buffer.from(nextCursor, 'base64url').toString()),
    };

    for (const [path, validValue] of listFields(decoded)) {
      for (const value of listMalformedValues(validValue, 'cursor')) {
        const key =
          JSON.stringify(replaceField(decoded, path, value).key) ?? '';
        const {status} = await sendQuery({
          cursor: Buffer.from(key.slice(0, 1000)).toString('base64url'),
        });
        expect.soft(status, key.slice(0, 80)).toBeLessThan(500);
      }
    }
  },
);

test.each(filterCases(({body, upload}) => body ?? upload))(
  'no undecodable body gives a server error in %s',
  async (_name, requestCase) => {
    const route = requestCase.operation as Route;
    const {actor, input} = await prepareCase(fixtureWithHistory, requestCase);
    for (const [index, {body, headers}] of RAW_REQUESTS.entries()) {
      const response = await fetch(
        server.url + buildPath(route, input.params),
        {
          method: route.method,
          headers: {
            Authorization: `Bearer ${await actor.getToken()}`,
            'Content-Type': 'application/json',
            ...headers,
          },
          body,
        },
      );
      expect
        .soft(
          response.status,
          `RAW_REQUESTS[${index}]: ${await response.text()}`,
        )
        .toBeLessThan(500);
    }
  },
);

test('no accepted value breaks the background work', async () => {
  await server.runDueWork();
  expect(
    await server.database.query(
      'SELECT kind FROM outbox WHERE attempt_count > 0 UNION SELECT sweep_name FROM sweep_failures',
    ),
  ).toEqual([]);
});
