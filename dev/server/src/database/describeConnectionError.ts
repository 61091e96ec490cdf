import pg from 'pg';

const SET_DATABASE_URL =
  'set DATABASE_URL=postgres://user:password@host:5432/kushalam_dev in .env';

export const SQL_STATES = {
  invalidAuthorization: '28000',
  invalidPassword: '28P01',
  unknownDatabase: '3D000',
  insufficientPrivilege: '42501',
};

/** Returns one line that names the cause and the fix. */
export function describeConnectionError(
  error: Error,
  {host, port, user = ''}: pg.Client,
): string {
  const code = error instanceof pg.DatabaseError ? error.code : undefined;
  // pg reports a missing password as a client-side SASL error.
  if (code === SQL_STATES.invalidPassword || error.message.startsWith('SASL')) {
    return `PostgreSQL needs the right password for "${user}": ${SET_DATABASE_URL}.`;
  }
  if (code === SQL_STATES.invalidAuthorization) {
    return `PostgreSQL refused "${user}" (${error.message}): run \`sudo -u postgres createuser --createdb ${user}\`, or ${SET_DATABASE_URL}.`;
  }
  if (code === SQL_STATES.insufficientPrivilege) {
    return `PostgreSQL refused "${user}" (${error.message}): run \`sudo -u postgres psql -c 'ALTER ROLE "${user}" CREATEDB'\`, or ${SET_DATABASE_URL}.`;
  }
  if (code) {
    return `PostgreSQL refused "${user}" (${error.message}): fix that on the server, or ${SET_DATABASE_URL}.`;
  }
  return `No PostgreSQL server answers at ${host}:${port}: start one, or ${SET_DATABASE_URL}.`;
}
