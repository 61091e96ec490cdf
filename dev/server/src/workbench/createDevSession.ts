import {getUser} from '@kushalam/backend/people/auth/getUser';
import {setUserLanguage} from '@kushalam/backend/people/auth/setUserLanguage';
import {requireFound} from '@kushalam/backend/platform/problemError';
import type {Tokens, User} from '@kushalam/domain/contract/auth';
import type {Language} from '@kushalam/domain/language';
import {createTokens} from '../actions/people';
import type {DevServer} from '../DevServer';

/** Signs in to the existing account of `phone` without an SMS code. */
export async function createDevSession(
  server: DevServer,
  phone: string,
  language?: Language,
): Promise<Tokens & {user: User}> {
  const {database} = server;
  const {id} = requireFound(
    await database.queryOptional<{id: string}>(
      'SELECT id FROM users WHERE phone = $1',
      [phone],
    ),
  );
  if (language) {
    await database.runTransaction(transaction =>
      setUserLanguage(transaction, id, language),
    );
  }
  return {
    ...(await createTokens(server, id)),
    user: await getUser(database, id),
  };
}
