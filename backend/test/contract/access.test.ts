import {randomUUID} from 'node:crypto';
import {afterAll, expect, test} from 'vitest';
import {listCases, prepareCase} from './cases';
import {
  createFixture,
  createProviders,
  PRIVATE_TEXT,
  type RequestCase,
} from './fixture';
import {
  getOperationName,
  listOperations,
  sendAs,
  type Input,
  type Operation,
} from './operations';
import {createFormerSenders, createOutsiders, type Outsider} from './outsiders';
import {setUpServer} from '../support/setUpServer';

/** A whole JSON string that is an id or a file's URL. */
const ID_PATTERN = /(?<="|"\/files\/)[\da-f]{8}-[\da-f-]{27}(?=")/g;

const server = await setUpServer();
const fixture = await createFixture(server, await createProviders(server));
const standingOutsiders = await createOutsiders(fixture);
afterAll(() => standingOutsiders.forEach(({client}) => client.close()));

function listIds(input: Input): string[] {
  return JSON.stringify(input).match(ID_PATTERN) ?? [];
}

function replaceIds(
  input: Input,
  getReplacement: (id: string) => string,
): Input {
  return JSON.parse(JSON.stringify(input).replace(ID_PATTERN, getReplacement));
}

/** Returns a hash of each table's rows, except for the counters of attempts. */
function hashTables() {
  return server.database.query(
    `SELECT tablename, query_to_xml(
       format('SELECT sum(hashtext(entry::text)) FROM %I entry', tablename), false, true, '')::text AS hash
     FROM pg_tables WHERE schemaname = 'public' AND tablename NOT IN ('rate_limits', 'one_time_codes') ORDER BY tablename`,
  );
}

async function findIdTables(input: Input) {
  return server.database.query<{id: string; table: string}>(
    `SELECT * FROM (
       SELECT id, 'members' AS table FROM members
       UNION ALL SELECT id, 'addresses' FROM addresses UNION ALL SELECT id, 'files' FROM files
     ) entry WHERE id = ANY ($1)`,
    [listIds(input)],
  );
}

/** Returns `input` with every combination of the outsider's own ids in place of the sender's. */
function listVariants(
  {needsNoConsent}: RequestCase,
  outsider: Outsider,
  input: Input,
  idTables: {id: string; table: string}[],
) {
  let variants = [input];
  for (const {id, table} of idTables) {
    const replacements = [
      outsider.ownIds?.[table],
      table === 'members' && !needsNoConsent && outsider.unconsentedMemberId,
    ].filter(Boolean);
    variants = variants.flatMap(variant => [
      variant,
      ...replacements.map(ownId =>
        replaceIds(variant, other => (other === id ? ownId : other)),
      ),
    ]);
  }
  // A list is also requested without its filters.
  return input.query && !input.params ? [...variants, {}] : variants;
}

function hasRole({access}: Operation, {hasSession, activeRole}: Outsider) {
  return access === 'session' ? hasSession : access.includes(activeRole!);
}

function maySend(
  {operation, openTo = []}: RequestCase,
  outsider: Outsider,
  input: Input,
) {
  const ownIds = Object.values(outsider.ownIds ?? {});
  return (
    hasRole(operation, outsider) &&
    (openTo === 'role' ||
      openTo.includes(outsider.label) ||
      listIds(input).every(id => ownIds.includes(id)))
  );
}

/** Only a refusal about the outsider's own link may give its reason. */
function isRefusal(
  status: number,
  {unconsentedMemberId}: Outsider,
  input: Input,
) {
  const isOwnLink = listIds(input).includes(unconsentedMemberId!);
  return [403, 404, ...(isOwnLink ? [400, 409, 422] : [])].includes(status);
}

/** Expects a refusal, or else exactly the answer to ids that do not exist. */
async function expectNoAccess(
  requestCase: RequestCase,
  outsider: Outsider,
  input: Input,
) {
  const {operation} = requestCase;
  const isAllowed = maySend(requestCase, outsider, input);
  if (isAllowed && !getOperationName(operation).startsWith('GET')) {
    return;
  }
  const response = await outsider.client.send(operation, input);
  const message = `${outsider.label} sent ${JSON.stringify(input)}`;
  expect(response.text, message).not.toContain(PRIVATE_TEXT);
  if (
    outsider.label !== 'the sender, revoked' &&
    !outsider.unconsentedMemberId
  ) {
    expect(response.text, message).not.toContain(fixture.father.name);
  }
  if (!hasRole(operation, outsider)) {
    expect(response.status, message).toBe(outsider.hasSession ? 403 : 401);
  } else if (!isAllowed && !isRefusal(response.status, outsider, input)) {
    const ownIds = Object.values(outsider.ownIds ?? {});
    const unknownInput = replaceIds(input, id =>
      ownIds.includes(id) ? id : randomUUID(),
    );
    expect(response, message).toEqual(
      await outsider.client.send(operation, unknownInput),
    );
  }
}

function listOperationNames(access: string) {
  return listOperations(server)
    .filter(operation => operation.access === access)
    .map(getOperationName)
    .sort();
}

test('only these operations need no token', () => {
  expect(listOperationNames('public')).toEqual([
    'GET /health',
    'GET /openapi.json',
    'GET /operator',
    'POST /auth/otp/request',
    'POST /auth/otp/verify',
    'POST /auth/refresh',
    'POST /auth/sign-out',
  ]);
});

test('only these operations are open to an unverified, closed or unfinished account', () => {
  expect(listOperationNames('session')).toEqual([
    'DELETE /me/deletion',
    'GET /consents',
    'GET /consents/history',
    'GET /me',
    'PATCH /me',
    'POST /auth/sign-out-everywhere',
    'POST /consents/:id/revoke',
    'POST /me/profile',
  ]);
});

test.each(
  listCases(server).filter(([, {operation}]) => operation.access !== 'public'),
)(
  'no outsider learns or changes anything through %s',
  async (_name, requestCase) => {
    const {actor, input} = await prepareCase(fixture, requestCase);
    const outsiders = [
      ...standingOutsiders,
      ...(await createFormerSenders(fixture, actor)),
    ];
    const idTables = await findIdTables(input);
    await server.runDueWork();
    const initialHashes = await hashTables();

    for (const outsider of outsiders) {
      await outsider.setAccess?.(false);
      try {
        for (const variant of listVariants(
          requestCase,
          outsider,
          input,
          idTables,
        )) {
          await expectNoAccess(requestCase, outsider, variant);
        }
      } finally {
        await outsider.setAccess?.(true);
      }
    }

    expect(await hashTables()).toEqual(initialHashes);
    // The same request succeeds for its sender, so the refusals were not for a wrong id or state.
    const {status, text} = await sendAs(
      server,
      actor,
      requestCase.operation,
      input,
    );
    expect(status, text).toBeLessThan(300);
  },
);
