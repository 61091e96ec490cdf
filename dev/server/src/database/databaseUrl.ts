import {existsSync} from 'node:fs';
import {userInfo} from 'node:os';
import {ConfigurationError} from '@kushalam/backend/settings';

const DEV_DATABASE_NAME = 'kushalam_dev';
const SOCKET_DIRECTORIES = ['/var/run/postgresql', '/tmp'];

/** Follows psql's defaults. The Unix socket comes first, because local installs trust it without a password. */
function getLocalDatabaseUrl(): string {
  const {PGHOST, PGPORT = '5432', PGUSER = userInfo().username} = process.env;
  const socketDirectory = SOCKET_DIRECTORIES.find(directory =>
    existsSync(`${directory}/.s.PGSQL.${PGPORT}`),
  );
  const host = PGHOST ?? socketDirectory ?? '127.0.0.1';
  return `postgres://${encodeURIComponent(PGUSER)}@${encodeURIComponent(host)}:${PGPORT}`;
}

/** Returns DATABASE_URL, or else the dev database on the local PostgreSQL server. */
export function getDevDatabaseUrl(): string {
  const url = URL.parse(process.env.DATABASE_URL || getLocalDatabaseUrl());
  if (!url?.protocol.startsWith('postgres')) {
    throw new ConfigurationError(
      'DATABASE_URL must have the form postgres://user:password@host:5432/database.',
    );
  }
  // pg takes its default user from $USER, which may be unset.
  if (!url.username && !url.searchParams.has('user')) {
    url.searchParams.set('user', process.env.PGUSER ?? userInfo().username);
  }
  if (url.pathname.length <= 1) {
    url.pathname = `/${DEV_DATABASE_NAME}`;
  }
  return url.href;
}

export function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

export function replaceDatabaseName(databaseUrl: string, name: string): string {
  const url = new URL(databaseUrl);
  url.pathname = `/${name}`;
  return url.href;
}
