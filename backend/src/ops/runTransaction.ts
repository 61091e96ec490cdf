import type {Database} from '../platform/database';

/** Connects on use, so that `--help` and commands without a database need no settings. */
export type RunTransaction = Database['runTransaction'];
